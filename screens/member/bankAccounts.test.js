import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildBankAccount } from '../../dev/testing/records';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
  renderSignedInApp,
} from '../../dev/testing/renderApp';

async function openBankAccounts(bankAccounts = []) {
  const app = await renderSignedInApp({ records: { bankAccounts } });
  await openTab('Settings');
  await pressText('Bank accounts');
  return app;
}

async function addBankAccount(accountNumber) {
  await pressButton('Add bank account');
  await fillField('Bank name', 'City Bank');
  await fillField('IBAN or account number', accountNumber);
  await pressButton('Save');
}

test('only the last 4 characters of an account number leave the form', async () => {
  const { server } = await openBankAccounts();

  await addBankAccount('DE89370400440532013000');

  expect(screen.getByText('City Bank •••• 3000')).toBeOnTheScreen();
  expect(JSON.stringify([server.requests, AsyncStorage.multiSet.mock.calls])).not.toContain(
    '370400440532',
  );
});

test('an IBAN with a wrong checksum is refused', async () => {
  await openBankAccounts();

  await addBankAccount('DE88370400440532013000');

  expect(screen.getByRole('alert')).toHaveTextContent(/IBAN has a typing mistake/);
});

test('a bank account is deleted after confirmation', async () => {
  await openBankAccounts([buildBankAccount()]);

  await pressButton('Delete bank account');
  await pressButton('Delete bank account');

  expect(screen.getByText('No bank accounts')).toBeOnTheScreen();
});
