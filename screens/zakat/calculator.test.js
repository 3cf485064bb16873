import { act, screen } from '@testing-library/react-native';

import { buildDeposit, buildUser } from '../../dev/testing/records';
import {
  fillField,
  pressButton,
  pressElement,
  pressText,
  renderApp,
  renderSignedInApp,
  selectOption,
} from '../../dev/testing/renderApp';
import { startStore } from '../../dev/testing/startStore';
import { signIn, signOut } from '../../store/session';

async function openCalculator(options) {
  const app = await renderSignedInApp(options);
  await pressButton('Calculator');
  return app;
}

async function calculateOnCash(cash) {
  await fillField('Cash and savings', cash);
  await fillField('Pure silver, per gram', '1');
  await pressButton('Calculate Zakat');
}

async function addGold(weight, karat) {
  await pressButton('Add gold');
  await fillField('Weight in grams', weight);
  await fillField('Karat', karat);
}

async function restartOnCalculator(services) {
  screen.unmount();
  await renderApp(services);
  await pressButton('Calculator');
}

test('leads into a deposit of the amount due, which is the only op sent', async () => {
  const { committedOps } = await openCalculator();
  await selectOption('Currency', 'EUR');

  await calculateOnCash('20000');
  await pressButton('Record deposit');
  await pressButton('Record €500.00');

  expect(committedOps).toMatchObject([
    { op: 'deposit.create', payload: { kind: 'zakat', amountMinor: 500_00, currency: 'EUR' } },
  ]);
});

test('shows the working for gold typed in Arabic, Bengali and Persian digits', async () => {
  await openCalculator();
  await addGold('١٧٠', '২১');
  await pressText('Gold nisab');
  await selectOption('Nisab weights (gold / silver)', 'dinar');
  await fillField('Pure gold, per gram', '۴۰٫۴۸');

  await pressButton('Calculate Zakat');

  expect(screen.getByText('170 g × 21/24 148.75 g × USD 40.48')).toBeOnTheScreen();
  expect(screen.getByText('85 g × USD 40.48')).toBeOnTheScreen();
  expect(screen.getByLabelText('Zakat due: $150.54')).toBeOnTheScreen();
});

test('asks for the gold price only while gold counts', async () => {
  await openCalculator();
  await addGold('10', '22');
  expect(screen.getByLabelText('Pure gold, per gram')).toBeOnTheScreen();

  await pressText('Worn as jewellery');
  await pressText('Count worn jewellery');
  expect(screen.queryByLabelText('Pure gold, per gram')).toBeNull();

  await calculateOnCash('1000');
  expect(screen.getByText('Not counted')).toBeOnTheScreen();
});

test('calculates after an invalid item is removed', async () => {
  await openCalculator();
  await addGold('10', '25');
  await calculateOnCash('1000');
  expect(screen.getByText('Enter at most 24.')).toBeOnTheScreen();

  await pressButton('Remove this item');
  await pressButton('Calculate Zakat');

  expect(screen.getByLabelText('Zakat due: $25.00')).toBeOnTheScreen();
});

test('refuses a price of zero', async () => {
  await openCalculator();
  await fillField('Pure silver, per gram', '0');

  await pressButton('Calculate Zakat');

  expect(screen.getByText('Enter a number above zero.')).toBeOnTheScreen();
});

test('offers no deposit when debts take the wealth below the nisab', async () => {
  await openCalculator();
  await fillField('Debts you owe', '400');

  await calculateOnCash('1000');

  expect(screen.getByText('Your wealth is below the nisab')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record deposit' })).toBeNull();
});

test("prefills only what is left after the Zakat year's deposits", async () => {
  await renderSignedInApp({ records: { deposits: [buildDeposit({ amountMinor: 200_00 })] } });
  await pressText('Set your Zakat date');
  await pressButton('Save');
  await pressButton('Calculator');

  await calculateOnCash('20000');
  await pressButton('Record deposit');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300.00');
});

test('says so when the amount due exceeds one deposit', async () => {
  await openCalculator();

  await calculateOnCash('800000000');

  expect(screen.getByText(/at most \$10,000,000\.00, so record this in parts/)).toBeOnTheScreen();
});

test('keeps the inputs across a restart, and they stay editable', async () => {
  const { services } = await openCalculator();
  await addGold('100', '24');
  await pressText('Gold nisab');
  await fillField('Pure gold, per gram', '30');

  await restartOnCalculator(services);
  await fillField('Weight in grams', '200');
  await pressButton('Calculate Zakat');

  expect(screen.getByLabelText('Zakat due: $150.00')).toBeOnTheScreen();
});

test('stores the removal of one of two items', async () => {
  const { services } = await openCalculator();
  await addGold('100', '24');
  await pressButton('Add silver');
  await pressElement(screen.getAllByLabelText('Remove this item')[0]);

  await restartOnCalculator(services);

  expect(screen.queryByLabelText('Karat')).toBeNull();
  expect(screen.getByLabelText('Fineness')).toHaveDisplayValue('');
});

test("does not show one account's inputs to the next", async () => {
  const { server, services } = await openCalculator();
  await fillField('Cash and savings', '1000');
  server.addAccount('omar', buildUser());
  services.requestIdToken.mockResolvedValue('omar');
  const store = await act(() => startStore(services));
  await store.dispatch(signOut());
  await store.dispatch(signIn());

  await restartOnCalculator(services);

  expect(screen.getByLabelText('Cash and savings')).toHaveDisplayValue('');
});

test("clears yesterday's price", async () => {
  const { services } = await openCalculator();
  await calculateOnCash('1000');
  jest.setSystemTime(new Date(2027, 0, 9, 12));

  await restartOnCalculator(services);

  expect(screen.getByLabelText('Cash and savings')).toHaveDisplayValue('1000');
  expect(screen.getByLabelText('Pure silver, per gram')).toHaveDisplayValue('');
});

test.each(['925', '92.5'])('reads the fineness %s as sterling silver', async (fineness) => {
  await openCalculator();
  await pressButton('Add silver');
  await fillField('Weight in grams', '2000');
  await fillField('Fineness', fineness);

  await calculateOnCash('');

  expect(screen.getByLabelText('Zakat due: $46.25')).toBeOnTheScreen();
});

test('refuses a purity typed as a fraction', async () => {
  await openCalculator();
  await addGold('10', '0.9');

  await pressButton('Calculate Zakat');

  expect(screen.getByText('Enter at least 5.')).toBeOnTheScreen();
});

test('spells out both readings of an ambiguous weight', async () => {
  await openCalculator();
  await addGold('11,664', '22');

  await pressButton('Calculate Zakat');

  expect(screen.getByText(/Type 11\.664 or 11664\./)).toBeOnTheScreen();
});

test('clears the metal price when the currency changes', async () => {
  await openCalculator();
  await fillField('Pure silver, per gram', '1');

  await selectOption('Currency', 'PKR');

  expect(screen.getByLabelText('Pure silver, per gram')).toHaveDisplayValue('');
});

test('deducts recent Zakat deposits when no Zakat date is set', async () => {
  await openCalculator({ records: { deposits: [buildDeposit({ amountMinor: 200_00 })] } });

  await calculateOnCash('20000');
  await pressButton('Record deposit');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('300.00');
});

test("a double tap does not reach the next screen's submit button", async () => {
  const { committedOps } = await openCalculator();
  await calculateOnCash('20000');
  const position = { pageX: 100, pageY: 700 };

  await pressElement(screen.getByText('Record deposit'), position);
  await pressElement(screen.getByText('Record $500.00'), position);

  expect(committedOps).toEqual([]);
});
