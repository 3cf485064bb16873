import { createUser } from './support/apiUser';
import { expect, test } from './support/fixtures';
import { allocateFunds, enterAllocation, recordDeposit } from './support/walletSteps';

const PROGRAM_TITLE = 'Solar installation';

let member;

test.beforeEach(async ({ app, server }) => {
  member = await createUser(server, 'Maryam', 'member');
  await app.launchAs('Maryam');
});

const queryDeposits = (server) =>
  server.queryDatabase(`SELECT kind, amount_minor FROM deposits WHERE user_id = '${member.id}'`);
const queryFundedMinor = (server) =>
  server.queryDatabase(
    `SELECT funded_minor FROM programs WHERE title = '${PROGRAM_TITLE}' AND status = 'open'`,
  )[0].funded_minor;

test('acceptance 2: Deposit', async ({ app, server }) => {
  await recordDeposit(app, '500.00');

  await expect(app.getByLabel('Available balance: $500.00')).toBeVisible();
  await app.waitUntilSynced();
  await app.openTab('activity');
  await expect(app.getByRole('button', /Zakat deposit.*\+\$500\.00/)).toHaveCount(1);
  expect(queryDeposits(server)).toEqual([{ kind: 'zakat', amount_minor: 500_00 }]);
});

test('acceptance 3: Over-allocation', async ({ app }) => {
  await recordDeposit(app, '500.00');

  await enterAllocation(app, PROGRAM_TITLE, '600.00');

  await expect(app.getByRole('alert')).toContainText('exceeds available balance');
  await expect(app.getByText('Confirm allocation')).toHaveCount(0);
});

test('acceptance 4: Allocation', async ({ app, server }) => {
  const fundedBeforeMinor = queryFundedMinor(server);
  await recordDeposit(app, '500.00');

  await allocateFunds(app, PROGRAM_TITLE, '200.00');

  await expect(app.getByLabel('Available balance: $300.00')).toBeVisible();
  await app.waitUntilSynced();
  expect(queryFundedMinor(server)).toBe(fundedBeforeMinor + 200_00);
  await app.pressText(`Allocated to ${PROGRAM_TITLE}`);
  await expect(app.getByText('$4,520.00 of $12,000.00')).toBeVisible();
});

test('acceptance 9: Offline deposit', async ({ app, server }) => {
  await app.setOffline(true);

  await recordDeposit(app, '500.00');
  await expect(app.getByText('Not synced')).toBeVisible();
  expect(queryDeposits(server)).toHaveLength(0);

  await app.setOffline(false);
  await expect(app.getByText('Not synced')).toHaveCount(0);
  await app.waitUntilSynced();
  expect(queryDeposits(server)).toHaveLength(1);
});
