import { screen } from '@testing-library/react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import { buildUser } from '../../dev/testing/records';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressText,
  renderApp,
  renderSignedInApp,
  setOnline,
} from '../../dev/testing/renderApp';

async function openSetting(title) {
  const app = await renderSignedInApp();
  await openTab('Settings');
  await pressText(title);
  return app;
}

async function sendSupportMessage(body = 'Please send a letter.') {
  await fillField('Subject', 'Receipt');
  await fillField('Message', body);
  await pressButton('Send message');
}

test('a changed name appears on Home', async () => {
  await renderSignedInApp();

  await pressButton('Profile');
  await fillField('Your name', 'Maryam');
  await pressButton('Save');

  expect(screen.getByText('Salam, Maryam')).toBeOnTheScreen();
});

test("the account's language and theme do not override the phone's", async () => {
  await renderSignedInApp({ user: buildUser({ language: 'ar', theme: 'dark' }) });

  await openTab('Settings');

  expect(screen.getByText('English')).toBeOnTheScreen();
  expect(screen.getByText('Light')).toBeOnTheScreen();
});

describe('roles', () => {
  test('a role can be added', async () => {
    const { committedOps } = await openSetting('Roles');

    await pressText('Donor');

    expect(committedOps).toMatchObject([{ op: 'user.addRole', payload: { role: 'donor' } }]);
  });

  test('the last role cannot be removed', async () => {
    const { committedOps } = await openSetting('Roles');

    await pressText('Member');

    expect(screen.getByText('Keep at least one role.')).toBeOnTheScreen();
    expect(committedOps).toEqual([]);
  });

  test('Home remembers the chosen role after a restart', async () => {
    const { services } = await renderSignedInApp({
      user: buildUser({ roles: ['member', 'donor'] }),
    });
    await pressText('Donor');

    screen.unmount();
    await renderApp(services);

    expect(screen.getByRole('radio', { name: 'Donor' })).toBeChecked();
  });
});

describe('support', () => {
  test('a message is sent', async () => {
    const { committedOps } = await openSetting('Support');

    await sendSupportMessage();

    expect(committedOps).toMatchObject([
      {
        op: 'supportMessage.create',
        payload: { subject: 'Receipt', body: 'Please send a letter.' },
      },
    ]);
  });

  test('a message over the limit gets an error instead of being truncated', async () => {
    await openSetting('Support');

    await sendSupportMessage('a'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(/5,001 of 5,000/);
  });
});

describe('unsent items', () => {
  test('are counted before sign-out', async () => {
    await openSetting('Support');
    await setOnline(false);
    await sendSupportMessage();

    await pressButton('Sign out');

    expect(screen.getByText(/are sent when you sign in here again/)).toBeOnTheScreen();
    expect(screen.getAllByText('1 change is not synced')).toHaveLength(2);
  });

  test('are sent by Retry after five failed attempts', async () => {
    const { server, committedOps } = await openSetting('Support');
    server.scriptRoute('POST /ops', () => buildFailure(500, 'internal_error'));
    await sendSupportMessage();
    await advanceTime(60_000);
    server.restoreRoute('POST /ops');

    await pressText('Sync status');
    await pressButton('Retry');

    expect(committedOps).toHaveLength(1);
    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('is disabled until DELETE is typed', async () => {
    await openSetting('Delete account');

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('signs the user out', async () => {
    await openSetting('Delete account');

    await fillField('Type DELETE to confirm', 'Delete ');
    await pressButton('Delete my account');

    expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  });

  test('keeps the session if the server fails', async () => {
    const { server, services } = await openSetting('Delete account');
    server.scriptRoute('DELETE /me', () => buildFailure(500, 'internal_error'));

    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account');

    expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
    expect(await services.sessionStorage.read()).not.toBeNull();
  });
});
