import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildFailure } from '../../dev/testing/inMemoryServer';
import {
  buildAllocation,
  buildAuditEntry,
  buildBankAccount,
  buildDeposit,
  buildProgram,
} from '../../dev/testing/records';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressText,
  renderSignedInApp,
  selectOption,
  setOnline,
} from '../../dev/testing/renderApp';

async function recordDeposit() {
  await pressButton('Record deposit');
  await fillField('Amount', '500');
  await pressButton('Record $500.00');
}

async function openDeposit(deposit, otherRecords) {
  const records = {
    deposits: [deposit],
    auditEntries: [buildAuditEntry('deposit', 'create', deposit)],
    ...otherRecords,
  };
  const app = await renderSignedInApp({ records });
  await pressText('Zakat deposit');
  return app;
}

describe('Home', () => {
  test('offers to record the first deposit', async () => {
    await renderSignedInApp();

    expect(screen.getByText('No deposits yet')).toBeOnTheScreen();
  });

  test('shows a balance per currency', async () => {
    await renderSignedInApp({
      records: { deposits: [buildDeposit(), buildDeposit({ currency: 'JPY', amountMinor: 700 })] },
    });

    expect(screen.getByLabelText('Available balance: $500.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Deposited: ¥700')).toBeOnTheScreen();
  });

  test('splits the total into Zakat and Sadaqah', async () => {
    await renderSignedInApp({
      records: {
        deposits: [buildDeposit(), buildDeposit({ kind: 'sadaqah', amountMinor: 25_50 })],
      },
    });

    expect(screen.getByText('Zakat $500.00')).toBeOnTheScreen();
    expect(screen.getByText('Sadaqah $25.50')).toBeOnTheScreen();
  });

  test('excludes a rejected deposit from the balance', async () => {
    await renderSignedInApp({
      records: { deposits: [buildDeposit(), buildDeposit({ status: 'rejected' })] },
    });

    expect(screen.getByLabelText('Available balance: $500.00')).toBeOnTheScreen();
  });
});

describe('Record deposit', () => {
  test('sends every field', async () => {
    const bankAccount = buildBankAccount();
    const { committedOps } = await renderSignedInApp({ records: { bankAccounts: [bankAccount] } });

    await pressButton('Record deposit');
    await fillField('Amount', '١٢٫٥٠');
    await selectOption('Currency', 'EUR');
    await pressText('Sadaqah');
    await selectOption('Bank account', bankAccount.id);
    await fillField('Note', ' Eid gift ');
    await pressButton('Record €12.50');

    expect(committedOps.map(({ payload }) => payload)).toEqual([
      {
        kind: 'sadaqah',
        amountMinor: 12_50,
        currency: 'EUR',
        date: '2027-01-08',
        bankAccountId: bankAccount.id,
        note: 'Eid gift',
      },
    ]);
  });

  test('sends the date picked in the native picker', async () => {
    const { committedOps } = await renderSignedInApp();
    await pressButton('Record deposit');
    await fillField('Amount', '500');

    await pressButton('Date');
    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      new Date(2026, 11, 31, 23, 30),
    );
    if (Platform.OS === 'ios') {
      await pressButton('Done');
    }
    await pressButton('Record $500.00');

    expect(committedOps[0].payload.date).toBe('2026-12-31');
  });

  test('makes one deposit from a double tap', async () => {
    const { committedOps } = await renderSignedInApp();
    await pressButton('Record deposit');
    await fillField('Amount', '500');

    const button = screen.getByRole('button', { name: 'Record $500.00' });
    fireEvent.press(button, { nativeEvent: {} });
    fireEvent.press(button, { nativeEvent: {} });
    await advanceTime();

    expect(committedOps).toHaveLength(1);
    expect(screen.getByLabelText('Available balance: $500.00')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Please fill this in.'],
    ['0', 'Enter at least $0.01.'],
    ['10000000.01', 'Enter at most $10,000,000.00.'],
    ['1.005', 'There are too many digits after the decimal separator.'],
  ])('refuses the amount %p', async (text, expectedMessage) => {
    await renderSignedInApp();

    await pressButton('Record deposit');
    await fillField('Amount', text);
    await pressButton(/^Record /);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('validates the amount against the currency chosen after it', async () => {
    await renderSignedInApp();

    await pressButton('Record deposit');
    await fillField('Amount', '10.5');
    await selectOption('Currency', 'JPY');
    await pressButton('Record deposit');

    expect(screen.getByRole('alert')).toHaveTextContent(/too many digits/);
  });

  test('warns when no open program takes the currency', async () => {
    await renderSignedInApp({ records: { programs: [buildProgram({ currency: 'PKR' })] } });

    await pressButton('Record deposit');

    expect(screen.getByText(/No open program takes USD/)).toBeOnTheScreen();
  });

  test('asks before discarding typed input', async () => {
    await renderSignedInApp();
    await pressButton('Record deposit');
    await fillField('Amount', '500');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  });

  test('shows "Not synced" until the phone reconnects', async () => {
    await renderSignedInApp();
    await setOnline(false);

    await recordDeposit();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();

    await setOnline(true);
    expect(screen.queryByText('Not synced')).toBeNull();
  });
});

describe('a rejected deposit', () => {
  async function openRejectedDraft() {
    const app = await renderSignedInApp();
    app.server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'date_in_future'));
    await recordDeposit();
    await openTab('Activity');
    return app;
  }

  test('is shown with its error, in a toast and on its card', async () => {
    await openRejectedDraft();

    expect(screen.getAllByText('The date cannot be in the future.')).toHaveLength(2);
  });

  test('is replaced by its edited version', async () => {
    const { committedOps } = await openRejectedDraft();

    await pressButton('Edit');
    await pressButton('Record $500.00');
    await openTab('Activity');

    expect(committedOps).toHaveLength(1);
    expect(screen.queryByText('Not saved: Deposit')).toBeNull();
  });

  test('can be discarded', async () => {
    await openRejectedDraft();

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.queryByText('Not saved: Deposit')).toBeNull();
  });
});

describe('deposit detail', () => {
  test('deletes the deposit', async () => {
    await openDeposit(buildDeposit());

    await pressButton('Delete deposit');
    await pressButton('Delete deposit');

    expect(screen.getByLabelText('Available balance: $0.00')).toBeOnTheScreen();
  });

  test('disables deletion while allocations depend on the deposit', async () => {
    await openDeposit(buildDeposit(), { allocations: [buildAllocation()] });

    expect(screen.getByRole('button', { name: 'Delete deposit' })).toBeDisabled();
    expect(screen.getByText(/Your allocations depend on this deposit/)).toBeOnTheScreen();
  });

  test('offers no deletion after a review', async () => {
    await openDeposit(buildDeposit({ status: 'received' }));

    expect(screen.getByText(/confirmed that it received/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete deposit')).toBeNull();
  });
});
