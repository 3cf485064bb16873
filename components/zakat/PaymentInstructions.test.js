import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildAuditEntry, buildDeposit } from '../../dev/testing/records';
import { pressButton, pressText, renderSignedInApp } from '../../dev/testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const INSTRUCTION = {
  id: 'instruction',
  currency: 'USD',
  holderName: 'Hirfa Foundation',
  bankName: 'Crescent Bank',
  accountNumber: 'GB82 WEST 1234 5698 7654 32',
  note: '',
};

async function openDeposit(overrides) {
  const deposit = buildDeposit(overrides);
  await renderSignedInApp({
    records: {
      deposits: [deposit],
      auditEntries: [buildAuditEntry('deposit', 'create', deposit)],
      paymentInstructions: [INSTRUCTION],
    },
  });
  await pressText('Zakat deposit');
}

test.each([
  ['Your reference', 'HF100105'],
  ['IBAN or account number', INSTRUCTION.accountNumber],
])('copies "%s"', async (label, expectedText) => {
  await openDeposit();

  await pressButton(`Copy: ${label}`);

  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test("never shows another currency's account", async () => {
  await openDeposit({ currency: 'EUR' });

  expect(screen.getByText(/has not listed an account for EUR/)).toBeOnTheScreen();
  expect(screen.queryByText(INSTRUCTION.accountNumber)).toBeNull();
});

test.each(['received', 'rejected'])('is absent from a %s deposit', async (status) => {
  await openDeposit({ status });

  expect(screen.queryByText('How to pay')).toBeNull();
});
