import { signInThroughApi } from './support/apiUser';
import { expect, test } from './support/fixtures';
import {
  getCheckoutFrame,
  interceptExternalRequests,
  openProject,
  payWithTestCard,
  PROJECT_TITLE,
  sendCheckoutEvent,
} from './support/givingSteps';

test.beforeEach(async ({ app, context }) => {
  await interceptExternalRequests(context);
  await app.launchAs('omar');
});

const queryRaisedMinor = (server) =>
  server.queryDatabase(`SELECT raised_minor FROM projects WHERE title = '${PROJECT_TITLE}'`)[0]
    .raised_minor;
const queryDonations = (server, amountMinor) =>
  server.queryDatabase(`SELECT method, status FROM donations WHERE amount_minor = ${amountMinor}`);

async function openCheckout(app) {
  await openProject(app);
  await app.pressButton('Pay by card');
  await app.getByRole('radio', '$25.00').click();
  await app.pressButton('Give $25.00');
}

test('acceptance 8: Card payment', async ({ app, server }) => {
  const raisedBeforeMinor = queryRaisedMinor(server);
  await openCheckout(app);

  await payWithTestCard(app);
  await expect(app.getByText('Pending')).toBeVisible();
  expect(queryRaisedMinor(server)).toBe(raisedBeforeMinor);

  await sendCheckoutEvent(app, 'webhook');
  await expect(app.getByText('Paid')).toBeVisible();
  await expect(app.getByText('$4,875.00 of $8,000.00')).toBeVisible();
  expect(queryRaisedMinor(server)).toBe(raisedBeforeMinor + 25_00);
});

test('a cancelled checkout that is continued makes one donation', async ({ app, server }) => {
  await openCheckout(app);
  await getCheckoutFrame(app).getByRole('link', { name: 'Cancel' }).click();

  await app.pressButton('Continue payment');
  await payWithTestCard(app);
  await expect(app.getByText('Confirming your payment')).toBeVisible();
  await sendCheckoutEvent(app, 'webhook');

  await expect(app.getByText('Paid')).toBeVisible();
  expect(queryDonations(server, 25_00)).toEqual([{ method: 'card', status: 'paid' }]);
});

test('a refunded payment has one row in Activity', async ({ app }) => {
  await openCheckout(app);
  await payWithTestCard(app);
  await expect(app.getByText('Confirming your payment')).toBeVisible();
  await sendCheckoutEvent(app, 'webhook');

  await sendCheckoutEvent(app, 'refund');
  await app.launch();
  await app.openTab('activity');

  await expect(app.getByRole('button', /\$25\.00/)).toContainText('Refunded');
});

test('acceptance 10: Sharing', async ({ app, context, server }) => {
  const title = 'Food & water #2 بئر 🌙 <script>';
  const reviewer = await signInThroughApi(server, 'reviewer');
  const { id } = await reviewer.sendOp('project.create', {
    title,
    description: 'Parcels and a well.',
    goalMinor: 900_00,
    currency: 'USD',
  });
  await reviewer.sendOp('project.review', { id, decision: 'approved' });
  await app.launch();
  await openProject(app, title);
  const requestPromise = context.waitForEvent('request', (request) =>
    request.url().startsWith('https://wa.me/'),
  );

  await app.pressButton('Share');

  const sharedText = new URL((await requestPromise).url()).searchParams.get('text');
  expect(sharedText.split('\n')).toEqual([
    title,
    'Join me in supporting this project. Raised so far: $0.00 of $900.00.',
    `${server.url}/projects/${id}`,
  ]);
});

test('a PayPal gift is recorded after the browser closes', async ({ app, server }) => {
  await openProject(app);
  await app.pressButton('PayPal');
  await expect(app.getByText('www.paypal.com')).toBeVisible();

  await app.pressButton('Done');
  await app.pressButton('Yes, record my gift');
  await app.fillField('Amount', '33');
  await app.pressButton('Record $33.00');

  await expect
    .poll(() => queryDonations(server, 33_00))
    .toEqual([{ method: 'paypal', status: 'recorded' }]);
});

test('a donation recorded offline reaches the server once', async ({ app, server }) => {
  await openProject(app);
  await app.setOffline(true);

  await app.pressText('Record offline donation');
  await app.fillField('Amount', '33');
  await app.pressButton('Record $33.00');
  await expect(app.getByText('Not synced')).toBeVisible();
  expect(queryDonations(server, 33_00)).toEqual([]);

  await app.setOffline(false);
  await app.waitUntilSynced();
  await expect(app.getByText('$4,883.00 of $8,000.00')).toBeVisible();
  expect(queryDonations(server, 33_00)).toEqual([{ method: 'cash', status: 'recorded' }]);
});
