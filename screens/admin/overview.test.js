import { screen } from '@testing-library/react-native';

import { buildOverview } from '../../dev/testing/adminRecords';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import { listRequests, renderAdmin, scriptAdminRoutes } from '../../dev/testing/renderAdmin';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  pressText,
  renderSignedInApp,
  selectOption,
  setOnline,
} from '../../dev/testing/renderApp';

const pressChip = (name) => pressElement(screen.getByRole('radio', { name }));

describe('Admin tab', () => {
  test('is absent without the reviewer role', async () => {
    await renderSignedInApp();

    expect(screen.queryByLabelText('Admin')).toBeNull();
  });

  test('shows a count above 99 as 99+', async () => {
    await renderAdmin({ counts: { deposits: 100, applications: 99, contractors: 0, projects: 0 } });

    expect(screen.getByLabelText('Deposits: 99+')).toBeOnTheScreen();
    expect(screen.getByLabelText('Applications: 99')).toBeOnTheScreen();
  });

  test('fetches the counts again when it regains focus', async () => {
    const { server } = await renderAdmin();
    await openTab('Home');
    scriptAdminRoutes(server, {
      counts: { deposits: 7, applications: 0, contractors: 0, projects: 0 },
    });

    await openTab('Admin');

    expect(screen.getByLabelText('Deposits: 7')).toBeOnTheScreen();
  });

  test('shows no figures while offline', async () => {
    await renderAdmin();

    await setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Deposits/)).toBeNull();
  });

  test('loads again on reconnection', async () => {
    const { server } = await renderAdmin();
    await setOnline(false);
    scriptAdminRoutes(server, { overview: buildOverview({ unallocatedMinor: 1 }) });

    await setOnline(true);

    expect(screen.getByLabelText('Unallocated: $0.01')).toBeOnTheScreen();
  });

  test('keeps the queues when only the overview fails', async () => {
    const { server } = await renderAdmin();
    server.scriptRoute('GET /admin/overview', () => buildFailure(500, 'internal_error'));

    await pressChip('All time');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Deposits: 1')).toBeOnTheScreen();
  });
});

describe('Overview', () => {
  test('adds Zakat and Sadaqah for its totals', async () => {
    await renderAdmin({ overview: buildOverview({ months: [] }) });

    expect(screen.getByLabelText('Deposits received: $750.25')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recorded: $1,000.50')).toBeOnTheScreen();
  });

  test.each([
    ['Last 12 months', { from: '2026-02-01', to: '2027-01-31' }],
    ['This month', { from: '2027-01-01', to: '2027-01-31' }],
    ['Last year', { from: '2026-01-01', to: '2026-12-31' }],
    ['All time', {}],
  ])('requests the dates of "%s"', async (period, expectedRange) => {
    const { server } = await renderAdmin();

    await pressChip(period);

    const { params } = listRequests(server, 'GET /admin/overview').at(-1);
    expect(params).toEqual({ currency: 'USD', ...expectedRange });
  });

  test('switches currency', async () => {
    await renderAdmin({ overview: ({ currency }) => buildOverview({ currency }) });

    await selectOption('Currency', 'KWD');

    expect(screen.getByLabelText(/^Deposits received: KWD\s75\.025$/)).toBeOnTheScreen();
  });

  test.each([
    ['Months', 'January 2027: $1,000.50 recorded, $750.25 received'],
    ['Deposits', 'Sadaqah · Received: $50.25'],
    ['Funds', 'Paid out: $250.00'],
    ['Outcomes', 'Graduated: 4'],
  ])('labels the bars of the %s chart', async (chart, expectedLabel) => {
    await renderAdmin();

    await pressChip(chart);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('reaches a month before the latest twelve', async () => {
    const months = Array.from({ length: 13 }, (_, index) => ({
      month: new Date(Date.UTC(2026, index)).toISOString().slice(0, 10),
      recordedMinor: 5_00,
      receivedMinor: 0,
    }));
    await renderAdmin({ overview: buildOverview({ months }) });

    await pressChip(/^February 2026/);
    await pressButton('Previous month');

    expect(screen.getByRole('radio', { name: /^January 2026/ })).toBeChecked();
  });
});

test('Export shares the chosen dataset with the filter of the overview', async () => {
  const shareDownload = jest.fn();
  await renderAdmin({}, { services: { shareDownload } });
  await pressChip('Last year');
  await pressText('Export records');

  await pressText('Audit trail');
  await pressButton('Share CSV file');
  await advanceTime();

  expect(shareDownload).toHaveBeenCalledWith({
    url: 'http://localhost/admin/exports/audit?currency=USD&from=2026-01-01&to=2026-12-31',
    headers: { Authorization: 'Bearer amina' },
    fileName: 'hirfa-audit-2027-01-08.csv',
    mimeType: 'text/csv',
  });
});
