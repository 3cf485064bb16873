import { readFile } from 'node:fs/promises';

import { confirmDeposit, openProgram, openQueue, recordDisbursement } from './support/adminSteps';
import { expect, test } from './support/fixtures';

const PROGRAM_TITLE = 'Solar installation';

test.beforeEach(({ app }) => app.launchAs('reviewer'));

const queryStatuses = (server, table, amountMinor) =>
  server
    .queryDatabase(`SELECT status FROM ${table} WHERE amount_minor = ${amountMinor}`)
    .map((row) => row.status);

test('a confirmed deposit raises the received total', async ({ app }) => {
  await app.openTab('admin');
  await app.selectOption('Currency', 'PKR');
  await expect(app.getByLabel(/^Deposits received: PKR\s600,000\.00$/)).toBeVisible();

  await confirmDeposit(app, 'Tariq Mahmood');

  await expect(app.getByLabel(/^Deposits received: PKR\s625,000\.00$/)).toBeVisible();
});

test('the selected deposits are approved together', async ({ app, server }) => {
  await openQueue(app, 'Deposits');

  await app.pressButton(/^Select shown/);
  await app.pressButton('Approve');
  await expect(app.getByLabel('Total in USD: $1,750.00')).toBeVisible();
  await app.pressSheetButton('Approve');

  await expect(app.getByText('Nothing is waiting')).toBeVisible();
  expect(server.queryDatabase(`SELECT id FROM deposits WHERE status = 'recorded'`)).toEqual([]);
});

test('a deposit is found by its amount and corrected', async ({ app, server }) => {
  await openQueue(app, 'Deposits');
  await app.fillField('Reference, name or amount', '1,250');
  await expect(app.page.getByRole('checkbox')).toHaveCount(1);

  await app.pressText('$1,250.00');
  await app.pressButton('Correct amount');
  await app.fillField('Amount', '1205.07');
  await app.pressButton('Approve $1,205.07');

  await expect(app.getByText('Nothing found')).toBeVisible();
  expect(queryStatuses(server, 'deposits', 1205_07)).toEqual(['received']);
});

test('a disbursement is recorded and reversed', async ({ app, server }) => {
  await recordDisbursement(app, PROGRAM_TITLE, '123.45');
  expect(queryStatuses(server, 'disbursements', 123_45)).toEqual(['paid']);

  await openProgram(app, PROGRAM_TITLE);
  await app.pressText('Payments to the provider');
  await app.pressText('Reverse payment');
  await app.fillField('Reason', 'Wrong program.');
  await app.pressButton('Reverse payment');

  await expect(app.getByText('Reversed')).toBeVisible();
  expect(queryStatuses(server, 'disbursements', 123_45)).toEqual(['reversed']);
});

test('a disbursement that is retried after a lost response is stored once', async ({
  app,
  server,
}) => {
  await openProgram(app, PROGRAM_TITLE);
  await app.pressText('Payments to the provider');
  await app.pressButton('Record payment');
  await app.fillField('Amount', '123.45');
  await app.page.route('**/ops', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.pressButton('Record $123.45');
  await expect(app.getByText("You're offline")).toBeVisible();

  await app.pressButton('Record $123.45');

  await expect(app.getByRole('heading', 'Payments to the provider')).toBeVisible();
  expect(queryStatuses(server, 'disbursements', 123_45)).toEqual(['paid']);
});

test('a recorded donation is voided', async ({ app, server }) => {
  await app.openTab('admin');
  await app.pressText('Recorded donations');

  await app.pressText('Void');
  await app.pressSheetButton('Void');

  await expect(app.getByText('Donation voided')).toBeVisible();
  expect(server.queryDatabase(`SELECT id FROM donations WHERE status = 'voided'`)).toHaveLength(1);
});

test('payment instructions are created, edited and deleted', async ({ app }) => {
  await app.openTab('admin');
  await app.pressText('Payment instructions');
  await app.pressButton('Add instructions');
  await app.selectOption('Currency', 'SAR');
  await app.fillField('Account holder', 'Hirfa Foundation');
  await app.fillField('Bank name', 'Riyadh branch');
  await app.fillField('IBAN or account number', 'SA03 8000 0000 6080 1016 7519');
  await app.pressButton('Save');

  await app.pressText('Riyadh branch');
  await app.fillField('Bank name', 'Jeddah branch');
  await app.pressButton('Save');
  await app.pressText('Jeddah branch');
  await app.pressButton('Delete instructions');
  await app.pressSheetButton('Delete instructions');

  await expect(app.getByText('Crescent Bank, London')).toBeVisible();
  await expect(app.getByText('Jeddah branch')).toHaveCount(0);
});

test('the export holds the deposits of the selected currency', async ({ app }) => {
  await app.openTab('admin');
  await app.selectOption('Currency', 'SAR');
  await app.pressText('Export records');

  const downloadPromise = app.page.waitForEvent('download');
  await app.pressButton('Share CSV file');

  const csvText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csvText.trim().split('\n').slice(1)).toEqual([
    expect.stringMatching(/عمر الحربي.*12000\.00,SAR/),
    expect.stringMatching(/عمر الحربي.*750\.00,SAR/),
  ]);
});

test('Admin shows nothing offline, and loads again on reconnection', async ({ app }) => {
  await openQueue(app, 'Applications');
  await expect(app.getByText('Jamila Yakubu')).toBeVisible();

  await app.setOffline(true);
  await expect(app.getByRole('heading', "You're offline")).toBeVisible();
  await expect(app.getByText('Jamila Yakubu')).toHaveCount(0);

  await app.setOffline(false);
  await expect(app.getByText('Jamila Yakubu')).toBeVisible();
});
