import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildDeposit, buildProgram, buildUser } from '../../dev/testing/records';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderSignedInApp,
  setOnline,
} from '../../dev/testing/renderApp';
import { startSignedInStore } from '../../dev/testing/startStore';
import { getAccountKey } from '../../store/persistence/storage';

const CORRUPT_TEXT = '{"version":1,"data":[{"cli';

async function renderWithCorruptValue(name) {
  const user = buildUser();
  const { services } = await startSignedInStore({ user, records: { deposits: [buildDeposit()] } });
  await AsyncStorage.setItem(getAccountKey(user.id, name), CORRUPT_TEXT);
  await renderApp(services);
}

test('a corrupt cache is downloaded again', async () => {
  await renderWithCorruptValue('cache:chunk:deposits:0');

  expect(screen.getByLabelText('Available balance: $500.00')).toBeOnTheScreen();
});

test('a corrupt outbox stays in storage when the user continues without it', async () => {
  await renderWithCorruptValue('outbox');

  await pressButton('Continue without them');
  await pressButton('Continue');

  expect(screen.getByLabelText('Available balance: $500.00')).toBeOnTheScreen();
  expect((await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat()).toContain(
    CORRUPT_TEXT,
  );
});

test('a storage read error at startup can be retried', async () => {
  const { services } = await startSignedInStore();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(services);

  await pressButton('Retry');

  expect(screen.getByText('Salam, Amina')).toBeOnTheScreen();
});

test('full storage keeps the form open with a message', async () => {
  await renderSignedInApp();
  await pressButton('Record deposit');
  await fillField('Amount', '500');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Record $500.00');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});

test('a screen that throws offers Retry and keeps the outbox', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderSignedInApp({ records: { programs: [buildProgram({ fundedMinor: undefined })] } });
  await setOnline(false);
  await pressButton('Record deposit');
  await fillField('Amount', '500');
  await pressButton('Record $500.00');

  await openTab('Programs');
  await pressButton('Retry');

  expect(screen.getByText('Not synced')).toBeOnTheScreen();
  consoleError.mockRestore();
});
