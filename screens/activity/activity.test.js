import { screen } from '@testing-library/react-native';

import {
  buildAllocation,
  buildAuditEntry,
  buildDeposit,
  buildProgram,
} from '../../dev/testing/records';
import { openTab, pressText, renderSignedInApp } from '../../dev/testing/renderApp';

test('a filter hides the entries of other entities', async () => {
  const program = buildProgram();
  const deposit = buildDeposit();
  const allocation = buildAllocation({ programId: program.id });
  const auditEntries = [
    buildAuditEntry('deposit', 'create', deposit),
    buildAuditEntry('allocation', 'create', allocation),
  ];
  await renderSignedInApp({
    records: { programs: [program], deposits: [deposit], allocations: [allocation], auditEntries },
  });
  await openTab('Activity');

  await pressText('Allocations');

  expect(screen.getByText('Allocated to Solar installation')).toBeOnTheScreen();
  expect(screen.queryByText('Zakat deposit')).toBeNull();
});

test("a deleted deposit's entry keeps its amount", async () => {
  await renderSignedInApp({
    records: { auditEntries: [buildAuditEntry('deposit', 'delete', buildDeposit())] },
  });

  await openTab('Activity');

  expect(screen.getByText('Deposit deleted')).toBeOnTheScreen();
  expect(screen.getByText('−$500.00')).toBeOnTheScreen();
});

test('an entry of an entity that this version does not know is skipped', async () => {
  await renderSignedInApp({
    records: { auditEntries: [buildAuditEntry('endowment', 'create', { id: 'unknown' })] },
  });

  await openTab('Activity');

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

test("a reviewer's correction is shown with its effect on the balance", async () => {
  const deposit = buildDeposit({ status: 'received', amountMinor: 50_00 });
  const auditEntries = [
    buildAuditEntry('deposit', 'create', { ...deposit, amountMinor: 500_00 }),
    buildAuditEntry('deposit', 'approve', deposit),
  ];
  await renderSignedInApp({ records: { deposits: [deposit], auditEntries } });

  await openTab('Activity');

  expect(screen.getByText('Deposit corrected from $500.00 to $50.00')).toBeOnTheScreen();
  expect(screen.getByText('−$450.00')).toBeOnTheScreen();
});
