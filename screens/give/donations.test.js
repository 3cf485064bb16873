import { screen } from '@testing-library/react-native';

import { buildDonation, buildProject } from '../../dev/testing/givingRecords';
import { openProject, renderDonorApp } from '../../dev/testing/givingSteps';
import { buildFailure } from '../../dev/testing/inMemoryServer';
import { buildAuditEntry } from '../../dev/testing/records';
import {
  fillField,
  openTab,
  pressButton,
  pressText,
  renderSignedInApp,
  selectOption,
  setOnline,
} from '../../dev/testing/renderApp';

const project = buildProject();
const buildProjectDonation = (overrides) => buildDonation({ projectId: project.id, ...overrides });
const partlyRefundedDonation = buildProjectDonation({
  method: 'card',
  status: 'paid',
  refundedMinor: 10_00,
});

async function recordDonation() {
  await pressText('Record offline donation');
  await fillField('Amount', '40');
  await selectOption('Method', 'bank');
  await pressButton('Record $40.00');
}

describe('Home', () => {
  test('totals paid and recorded donations, less refunds', async () => {
    const donations = ['recorded', 'paid', 'pending', 'failed', 'voided'].map((status) =>
      buildProjectDonation({ status }),
    );

    await renderDonorApp({
      projects: [project],
      donations: [...donations, partlyRefundedDonation],
    });

    expect(screen.getByLabelText('You have given: $65.00')).toBeOnTheScreen();
  });

  test('keeps a total per currency', async () => {
    const donations = [700, 800].map((amountMinor) =>
      buildProjectDonation({ currency: 'JPY', amountMinor }),
    );

    await renderDonorApp({
      projects: [project],
      donations: [...donations, buildProjectDonation()],
    });

    expect(screen.getByLabelText('You have given: $25.00')).toBeOnTheScreen();
    expect(screen.getByText('¥1,500')).toBeOnTheScreen();
  });
});

describe('recording a donation', () => {
  test('sends the amount, method and date', async () => {
    const { committedOps } = await openProject(project);

    await recordDonation();

    expect(committedOps.map(({ payload }) => payload)).toEqual([
      {
        projectId: project.id,
        amountMinor: 40_00,
        currency: 'USD',
        method: 'bank',
        date: '2027-01-08',
        note: '',
      },
    ]);
  });

  test('shows the result at once offline', async () => {
    await openProject(project);
    await setOnline(false);

    await recordDonation();

    expect(screen.getByText('$440.00 of $1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('Not synced')).toBeOnTheScreen();
  });

  test('saves a rejected draft again with its values', async () => {
    const { server, committedOps } = await openProject(project);
    server.scriptRouteOnce('POST /ops', () => buildFailure(422, 'date_in_future'));
    await recordDonation();
    await pressButton('Back');
    await openTab('Activity');

    await pressButton('Edit');
    await pressButton('Record $40.00');

    expect(committedOps).toMatchObject([{ payload: { amountMinor: 40_00, method: 'bank' } }]);
    expect(screen.queryByText('Not saved: Donation')).toBeNull();
  });
});

describe('history', () => {
  test('opens from Home with the donations filter', async () => {
    await renderDonorApp({ projects: [project], donations: [buildProjectDonation()] });

    await pressButton('See all: Your gifts');

    expect(screen.getByRole('radio', { name: 'Donations' })).toBeChecked();
  });

  test('has one row per donation, with its current status', async () => {
    const auditEntries = ['create', 'pay', 'refund'].map((action) =>
      buildAuditEntry('donation', action, partlyRefundedDonation),
    );
    await renderSignedInApp({
      records: { projects: [project], donations: [partlyRefundedDonation], auditEntries },
    });

    await openTab('Activity');

    expect(screen.getAllByText(project.title)).toHaveLength(1);
    expect(screen.getByText('Partly refunded')).toBeOnTheScreen();
  });
});

describe('donation detail', () => {
  test('shows a refund and the remainder', async () => {
    await renderDonorApp({ projects: [project], donations: [partlyRefundedDonation] });

    await pressText('Partly refunded');

    expect(screen.getByLabelText('Refunded: $10.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your gift after the refund: $15.00')).toBeOnTheScreen();
    expect(screen.queryByText('Void record')).toBeNull();
  });

  test('subtracts a voided record from the project', async () => {
    await renderDonorApp({ projects: [project], donations: [buildProjectDonation()] });
    await pressText('Recorded');

    await pressButton('Void record');
    await pressButton('Void record');

    expect(screen.getByText('Voided')).toBeOnTheScreen();
    expect(screen.getByText('$375.00 of $1,000.00')).toBeOnTheScreen();
  });
});
