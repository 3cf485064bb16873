import { screen } from '@testing-library/react-native';

import {
  buildAllocation,
  buildAuditEntry,
  buildDeposit,
  buildProgram,
} from '../../dev/testing/records';
import { pressText, renderSignedInApp } from '../../dev/testing/renderApp';
import { i18n } from '../../locales/i18n';

const STEP_TITLES = [
  'Funded',
  'Training started',
  'Paid to the provider',
  'Graduated',
  'Independent',
];
const TIMESTAMP = '2027-01-05T10:00:00Z';

async function openAllocation(programOverrides, allocationOverrides) {
  const program = buildProgram({ fundedMinor: 400_00, enrollmentCount: 8, ...programOverrides });
  const allocation = buildAllocation({ programId: program.id, ...allocationOverrides });
  await renderSignedInApp({
    records: {
      deposits: [buildDeposit()],
      programs: [program],
      allocations: [allocation],
      auditEntries: [buildAuditEntry('allocation', 'create', allocation)],
    },
  });
  await pressText('Allocated to Solar installation');
}

test.each([
  ['still raising funds', {}, ['current', 'upcoming', 'upcoming', 'upcoming', 'upcoming']],
  [
    'paid before its start',
    { fundedMinor: 1000_00, disbursedMinor: 100_00 },
    ['done', 'current', 'done', 'upcoming', 'upcoming'],
  ],
  [
    'closed with graduates',
    { status: 'closed', startedAt: TIMESTAMP, disbursedMinor: 400_00, graduateCount: 5 },
    ['done', 'done', 'done', 'done', 'upcoming'],
  ],
])('shows the steps of a program that is %s', async (_, program, expectedStates) => {
  await openAllocation(program);

  expectedStates.forEach((state, index) => {
    const label = `${STEP_TITLES[index]}: ${i18n.t(`programs.stepStates.${state}`)}`;
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });
});

test('shows how much of the funding was paid', async () => {
  await openAllocation({ disbursedMinor: 150_00 });

  expect(screen.getByText('$150.00 of $400.00')).toBeOnTheScreen();
});

test('is absent from a returned allocation', async () => {
  await openAllocation({}, { status: 'returned', returnedAt: TIMESTAMP });

  expect(screen.queryByText('Where it went')).toBeNull();
});
