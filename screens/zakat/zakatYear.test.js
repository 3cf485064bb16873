import { screen } from '@testing-library/react-native';

import { buildDeposit } from '../../dev/testing/records';
import {
  pressButton,
  pressText,
  renderApp,
  renderSignedInApp,
  selectOption,
} from '../../dev/testing/renderApp';
import { startSignedInStore } from '../../dev/testing/startStore';
import { saveAccountSettings } from '../../store/accountSettingsSlice';

/** The anniversary, 25 Rajab, was on 2027-01-03. */
async function renderHome(deposits, calculationDate = '2027-01-01') {
  const { store, services } = await startSignedInStore({ records: { deposits } });
  await store.dispatch(
    saveAccountSettings({
      zakatAnniversary: { month: 7, day: 25 },
      zakatDue: { amountMinor: 900_00, currency: 'USD', date: calculationDate },
    }),
  );
  await renderApp(services);
}

async function saveRamadanReminder() {
  await pressText('Set your Zakat date');
  await selectOption('Hijri month (Umm al-Qura)', '9');
  await selectOption('Day', '1');
  await pressText('Remind me every year');
  await pressButton('Save');
}

describe('setting the date', () => {
  test('shows the days left on Home', async () => {
    await renderSignedInApp();

    await saveRamadanReminder();

    expect(screen.getByText('31 days left')).toBeOnTheScreen();
    expect(screen.getByText('1 Ramadan 1448 · Feb 8, 2027')).toBeOnTheScreen();
  });

  test('keeps the date and explains a denied notification permission', async () => {
    const { services } = await renderSignedInApp();
    services.reminders.requestPermission.mockResolvedValue(false);

    await saveRamadanReminder();

    expect(screen.getByText(/the reminder is off/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
    await pressButton('Back');
    expect(screen.getByText('1 Ramadan 1448 · Feb 8, 2027')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('counts deposits on both sides of the anniversary against one amount due', async () => {
    await renderHome([
      buildDeposit({ date: '2027-01-02', amountMinor: 100_00, status: 'received' }),
      buildDeposit({ date: '2027-01-04', amountMinor: 200_00 }),
    ]);

    expect(screen.getByLabelText('Zakat due: $900.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recorded: $300.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Received: $100.00')).toBeOnTheScreen();
  });

  test.each([
    ['Sadaqah', { kind: 'sadaqah' }],
    ['a rejected deposit', { status: 'rejected' }],
    ["a payment just after last year's anniversary", { date: '2026-01-20' }],
  ])('does not count %s', async (_, overrides) => {
    await renderHome([buildDeposit(overrides)]);

    expect(screen.getByLabelText('Recorded: $0.00')).toBeOnTheScreen();
  });

  test('lists another currency apart', async () => {
    await renderHome([buildDeposit(), buildDeposit({ currency: 'EUR', amountMinor: 70_00 })]);

    expect(screen.getByLabelText('Recorded: $500.00')).toBeOnTheScreen();
    expect(screen.getByText('Also recorded in another currency: €70.00')).toBeOnTheScreen();
  });

  test("does not carry over last year's calculation", async () => {
    await renderHome([], '2026-01-20');

    expect(screen.getByLabelText('Zakat due: —')).toBeOnTheScreen();
  });
});
