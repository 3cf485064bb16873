import { fireEvent, screen } from '@testing-library/react-native';

import { buildDonation, buildProject } from '../../dev/testing/givingRecords';
import { openProject, renderDonorApp } from '../../dev/testing/givingSteps';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import {
  advanceTime,
  fillField,
  pressButton,
  pressText,
  setOnline,
} from '../../dev/testing/renderApp';
import { DEFAULT_LOGIN } from '../../dev/testing/testServices';

const CHECKOUT_ROUTE = 'POST /donations/checkout';
const CHECKOUT_URL = 'https://checkout.stripe.com/c/pay/cs_test_1';
const project = buildProject();

const acceptCheckout = ({ body }) => ({
  status: 200,
  data: { donationId: body.clientId, url: CHECKOUT_URL },
});
const listCheckoutBodies = (server) =>
  server.requests.filter(({ route }) => route === CHECKOUT_ROUTE).map(({ body }) => body);
const getWebView = () => screen.getByLabelText('Payment page');

async function fireWebViewEvent(eventName, event) {
  fireEvent(getWebView(), eventName, event);
  await advanceTime();
}

async function choosePreset() {
  const { server } = await openProject(project);
  server.scriptRoute(CHECKOUT_ROUTE, acceptCheckout);
  await pressButton('Pay by card');
  await pressText('25');
  return server;
}

async function openCheckout() {
  const server = await choosePreset();
  await pressButton('Give $25.00');
  return server;
}

async function submitPayment() {
  const server = await openCheckout();
  await fireWebViewEvent('navigationStateChange', { url: 'http://localhost/checkout/success' });
  return server;
}

async function settleDonation(server, status) {
  const [{ clientId }] = listCheckoutBodies(server);
  const donation = buildDonation({ id: clientId, projectId: project.id, method: 'card', status });
  server.putRecords(DEFAULT_LOGIN, { donations: [donation] });
  await advanceTime(2000);
}

describe('card amount', () => {
  test('sends a custom amount in minor units', async () => {
    const server = await choosePreset();

    await fillField('Amount', '19.99');
    await pressButton('Give $19.99');

    expect(listCheckoutBodies(server)).toEqual([
      { clientId: expect.any(String), projectId: project.id, amountMinor: 19_99, currency: 'USD' },
    ]);
  });

  test('refuses less than one major unit', async () => {
    await choosePreset();

    await fillField('Amount', '0.99');
    await pressButton('Give $0.99');

    expect(screen.getByText('Enter at least $1.00.')).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    const server = await choosePreset();

    fireEvent.press(screen.getByRole('button', { name: 'Give $25.00' }), { nativeEvent: {} });
    await pressButton('Give $25.00');

    expect(listCheckoutBodies(server)).toHaveLength(1);
  });

  test('repeats the clientId after a lost response', async () => {
    const server = await choosePreset();
    server.scriptRouteOnce(CHECKOUT_ROUTE, () => undefined);

    await pressButton('Give $25.00');
    await pressButton('Give $25.00');

    const [firstBody, secondBody] = listCheckoutBodies(server);
    expect(secondBody).toEqual(firstBody);
  });

  test.each([
    [503, 'payment_unavailable', /Card payments are unavailable/],
    [422, 'amount_too_small', 'This amount is too small.'],
  ])('explains a %d %s', async (status, code, expectedMessage) => {
    const server = await choosePreset();
    server.scriptRoute(CHECKOUT_ROUTE, () => buildFailure(status, code));

    await pressButton('Give $25.00');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('in-app browser', () => {
  test('shows the host of the current page', async () => {
    await openCheckout();
    expect(screen.getByText('checkout.stripe.com')).toBeOnTheScreen();

    await fireWebViewEvent('navigationStateChange', { url: 'https://stripe.com@bank.example/3ds' });

    expect(screen.getByText('bank.example')).toBeOnTheScreen();
  });

  test('shows a skeleton until the page has loaded', async () => {
    await openCheckout();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await fireWebViewEvent('loadEnd');

    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  test('retries the same session after a load failed offline', async () => {
    await openCheckout();
    await setOnline(false);
    await fireWebViewEvent('error');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getWebView()).toHaveProp('source', { uri: CHECKOUT_URL });
  });
});

describe('payment result', () => {
  test.each([
    ['paid', 'Thank you for your gift'],
    ['failed', 'The payment did not go through'],
  ])('goes from pending to %s without a tap', async (status, expectedHeading) => {
    const server = await submitPayment();
    expect(screen.getByText('Confirming your payment')).toBeOnTheScreen();

    await settleDonation(server, status);

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  test('stops polling once the donation is paid', async () => {
    const server = await submitPayment();
    await settleDonation(server, 'paid');
    const requestCount = server.requests.length;

    await advanceTime(20_000);

    expect(server.requests).toHaveLength(requestCount);
  });

  test('says what happens next after the browser is closed', async () => {
    await openCheckout();

    await pressButton('Back');

    expect(screen.getByText(/An unpaid donation fails after 24 hours/)).toBeOnTheScreen();
  });

  test('resumes a pending donation under its own id', async () => {
    const donation = buildDonation({ projectId: project.id, method: 'card', status: 'pending' });
    const { server } = await renderDonorApp({ projects: [project], donations: [donation] });
    server.scriptRoute(CHECKOUT_ROUTE, acceptCheckout);

    await pressText('Pending');
    await pressButton('Continue payment');

    expect(listCheckoutBodies(server)).toMatchObject([
      { clientId: donation.id, amountMinor: 25_00 },
    ]);
    expect(getWebView()).toBeOnTheScreen();
  });
});

describe('PayPal', () => {
  test('prefills the record of a finished payment', async () => {
    const { committedOps } = await openProject(project);
    await pressButton('PayPal');
    expect(getWebView()).toHaveProp('source', { uri: project.paypalUrl });

    await pressButton('Done');
    await pressButton('Yes, record my gift');
    await fillField('Amount', '40');
    await pressButton('Record $40.00');

    expect(committedOps).toMatchObject([
      { payload: { projectId: project.id, method: 'paypal', date: '2027-01-08' } },
    ]);
  });

  test('returns to the project when the donor did not pay', async () => {
    await openProject(project);
    await pressButton('PayPal');

    await pressButton('Back');
    await pressButton('No, I did not pay');

    expect(screen.getByText('Still needed: $600.00')).toBeOnTheScreen();
  });
});
