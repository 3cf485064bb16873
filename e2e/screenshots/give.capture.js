import { test } from './fixtures';
import { createUser } from '../support/apiUser';
import {
  getCheckoutFrame,
  interceptExternalRequests,
  openProject,
  payWithTestCard,
  PROJECT_TITLE,
  sendCheckoutEvent,
} from '../support/givingSteps';

test.beforeEach(({ context }) => interceptExternalRequests(context));

test('card payment', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('omar');
  await captureScreen('give-home');
  await app.openTab('give');
  await captureScreen('give-projects');
  await app.fillField(t('give.search'), 'school');
  await captureScreen('give-projects-generated-banner');
  await app.fillField(t('give.search'), 'astronomy');
  await captureScreen('give-projects-no-matches');
  await app.pressButton(t('common.showAll'));
  await app.pressText(PROJECT_TITLE);
  await captureScreen('give-project-detail');
  await app.pressButton(t('give.card.pay'));
  await app.page.getByRole('radio').nth(2).click();
  await captureScreen('give-card-amount');
  await app.page.route(
    '**/donations/checkout',
    (route) => route.fulfill({ status: 503, json: { code: 'payment_unavailable' } }),
    { times: 1 },
  );
  await app.pressSubmitButton();
  await app.getByText(t('errors.payment_unavailable')).waitFor();
  await captureScreen('give-card-error');
  await app.pressSubmitButton();
  await getCheckoutFrame(app).getByLabel('Card number').waitFor();
  await captureScreen('give-checkout');
  await app.goBack();
  await captureScreen('give-result-closed');
  await app.pressButton(t('give.card.resume'));
  await payWithTestCard(app);
  await app.getByText(t('give.card.results.confirming')).waitFor();
  await captureScreen('give-result-pending');
  await sendCheckoutEvent(app, 'webhook');
  await app.getByText(t('give.card.results.paid')).waitFor();
  await captureScreen('give-result-paid');
  await app.pressButton(t('common.done'));
  await app.pressButton(`${t('common.seeAll')}: ${t('give.yourGifts')}`);
  await captureScreen('give-activity');
});

test('PayPal, then a record made offline', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('layla');
  await captureScreen('give-home-currencies');
  await openProject(app);
  await app.pressButton(t('give.methods.paypal'));
  await app.pressButton(t('common.done'));
  await captureScreen('give-paypal-question');
  await app.pressButton(t('give.paypal.record'));
  await app.fillField(t('form.amount'), '10000000');
  await captureScreen('give-record');
  await app.setOffline(true);
  await app.pressSubmitButton();
  await app.getByText(t('sync.notSynced')).scrollIntoViewIfNeeded();
  await captureScreen('give-project-offline');
  await app.pressText(t('sync.notSynced'));
  await captureScreen('give-donation-detail');
  await app.pressButton(t('give.donation.void'));
  await captureScreen('give-donation-void');
});

test('new donor who volunteers', async ({ app, server, captureScreen }) => {
  const { t } = app;
  await createUser(server, 'Maryam', 'donor');
  await app.launchAs('Maryam');
  await captureScreen('give-home-empty');
  await app.pressText(t('give.volunteer.title'));
  await app.fillField(t('programs.skills'), t('give.volunteer.skillsPlaceholder'));
  await app.fillField(
    t('give.volunteer.availability'),
    t('give.volunteer.availabilityPlaceholder'),
  );
  await app.fillField(t('form.phone'), '202');
  await app.pressSubmitButton();
  await captureScreen('give-volunteer-error');
  await app.fillField(t('form.phone'), '202 555 0143');
  await app.pressSubmitButton();
  await captureScreen('give-volunteer-signups');
});
