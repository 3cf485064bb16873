import { screen } from '@testing-library/react-native';

import { buildDonation, buildProject } from '../../dev/testing/givingRecords';
import { buildAllocation, buildDeposit, buildProgram, buildUser } from '../../dev/testing/records';
import {
  fillField,
  pressButton,
  pressText,
  renderSignedInApp,
  setOnline,
} from '../../dev/testing/renderApp';

const getSharedHtml = (services) => services.sharePdf.mock.lastCall[0].html;
const extractText = (html) => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

async function shareStatement(options) {
  const { services } = await renderSignedInApp(options);
  await pressButton('Statement');
  await pressButton('Share PDF');
  return getSharedHtml(services);
}

test('offers no PDF without records', async () => {
  await renderSignedInApp();

  await pressButton('Statement');

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('totals confirmed and self-reported amounts apart, per currency', async () => {
  const deposits = [
    buildDeposit({ status: 'received', amountMinor: 100_00 }),
    buildDeposit({ status: 'received', amountMinor: 20_00 }),
    buildDeposit({ amountMinor: 3_00 }),
    buildDeposit({ amountMinor: 700, currency: 'JPY' }),
  ];

  const text = extractText(await shareStatement({ records: { deposits } }));

  expect(text).toContain(
    'Confirmed Self-reported Not synced Zakat · JPY — ¥700 — Zakat · USD $120.00 $3.00 —',
  );
});

test('marks a deposit that is only on the phone', async () => {
  const { services } = await renderSignedInApp();
  await setOnline(false);
  await pressButton('Record deposit');
  await fillField('Amount', '40');
  await pressButton('Record $40.00');

  await pressButton('Statement');
  await pressButton('Share PDF');

  expect(extractText(getSharedHtml(services))).toContain('Zakat · USD — — $40.00');
});

test('covers only the chosen year', async () => {
  const deposits = [buildDeposit(), buildDeposit({ date: '2026-12-31', amountMinor: 7_00 })];
  const { services } = await renderSignedInApp({ records: { deposits } });
  await pressButton('Statement');

  await pressText('2026');
  await pressButton('Share PDF');

  expect(extractText(getSharedHtml(services))).toContain('Zakat · USD — $7.00 —');
});

test('counts paid and recorded donations, less refunds', async () => {
  const project = buildProject();
  const donations = [
    buildDonation({ projectId: project.id, status: 'paid', refundedMinor: 10_00 }),
    ...['recorded', 'pending', 'failed', 'voided'].map((status) => buildDonation({ status })),
  ];

  const text = extractText(await shareStatement({ records: { projects: [project], donations } }));

  expect(text).toContain('Donation · USD $15.00 $25.00 —');
  expect(text).toContain('Village water well After a refund of $10.00 Confirmed $15.00');
});

test('leaves out a rejected deposit and a returned allocation', async () => {
  const records = {
    deposits: [buildDeposit(), buildDeposit({ status: 'rejected', amountMinor: 77_00 })],
    allocations: [buildAllocation({ status: 'returned', amountMinor: 77_00 })],
  };

  expect(await shareStatement({ records })).not.toContain('77.00');
});

test('lists the outcomes of a program once, however often it was funded', async () => {
  const program = buildProgram({ enrollmentCount: 8, graduateCount: 5, independentCount: 2 });
  const allocations = [1, 2].map(() => buildAllocation({ programId: program.id }));

  const text = extractText(await shareStatement({ records: { programs: [program], allocations } }));

  expect(text.match(/Kano 8 5 2 \$0\.00/g)).toHaveLength(1);
});

test('totals the allocations per currency', async () => {
  const allocations = ['USD', 'EUR', 'USD'].map((currency) => buildAllocation({ currency }));

  const text = extractText(await shareStatement({ records: { allocations } }));

  expect(text).toContain('Allocations Total: €200.00 · Total: $400.00');
});

test("escapes users' text", async () => {
  const markup = '<img src=x>';
  const program = buildProgram({ title: markup, orgName: markup, location: markup });

  const html = await shareStatement({
    user: buildUser({ displayName: markup }),
    records: {
      deposits: [buildDeposit({ note: markup })],
      programs: [program],
      allocations: [buildAllocation({ programId: program.id })],
    },
  });

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test('shows a failure to create the PDF', async () => {
  const sharePdf = jest.fn().mockRejectedValue(new Error('print failed'));

  await shareStatement({ records: { deposits: [buildDeposit()] }, services: { sharePdf } });

  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
});

test("dates a card donation by the donor's calendar", async () => {
  const createdAt = new Date(2026, 11, 31, 20).toISOString();
  const donation = buildDonation({ method: 'card', status: 'paid', date: '2027-01-01', createdAt });

  expect(await shareStatement({ records: { donations: [donation] } })).toContain('Jan 1, 2026');
});
