import { screen } from '@testing-library/react-native';

import { buildFailure, startInMemoryServer } from '../../dev/testing/inMemoryServer';
import { buildUser } from '../../dev/testing/records';
import {
  advanceTime,
  fillField,
  pressButton,
  pressText,
  renderApp,
  renderSignedInApp,
  selectOption,
} from '../../dev/testing/renderApp';
import { startSignedInStore } from '../../dev/testing/startStore';
import { createTestServices, DEFAULT_LOGIN } from '../../dev/testing/testServices';

async function reachSignIn() {
  const server = startInMemoryServer();
  await renderApp(createTestServices());
  for (const label of ['Next', 'Next', 'Next', 'Get started', 'Continue']) {
    await pressButton(label);
  }
  await pressText('Donor');
  await pressButton('Continue');
  return server;
}

test("a new user's profile is saved with the chosen role and the country's currency", async () => {
  const server = await reachSignIn();
  await pressButton('Sign in with Google');
  await advanceTime();

  await fillField('Your name', ' Amina ');
  await selectOption('Country', 'PK');
  await pressButton('Continue');

  expect(screen.getByText('Salam, Amina')).toBeOnTheScreen();
  expect(server.getCommittedOps(DEFAULT_LOGIN)).toMatchObject([
    { op: 'user.update', payload: { displayName: 'Amina', country: 'PK', currency: 'PKR' } },
    { op: 'user.addRole', payload: { role: 'donor' } },
  ]);
});

test('sign-in with an unreachable server says so and can be retried', async () => {
  const server = await reachSignIn();
  server.scriptRouteOnce('POST /auth/google', () => undefined);

  await pressButton('Sign in with Google');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await pressButton('Retry');
  await advanceTime();
  expect(screen.getByText('About you')).toBeOnTheScreen();
});

test('the first walkthrough page changes the language', async () => {
  const services = createTestServices();
  await renderApp(services);

  await pressButton('English');
  await pressText('العربية');

  expect(screen.getByText('اللغة')).toBeOnTheScreen();
  expect(services.applyLayoutDirection).toHaveBeenLastCalledWith('rtl');
});

test('the profile form asks for a role when none is known', async () => {
  await renderSignedInApp({ user: buildUser({ roles: [] }) });

  expect(screen.getAllByRole('radio')).toHaveLength(4);
});

test('an expired session returns to sign-in with the reason', async () => {
  const { server, services } = await startSignedInStore();
  server.scriptRoute('GET /sync', () => buildFailure(401, 'unauthorized'));

  await renderApp(services);

  expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen();
});
