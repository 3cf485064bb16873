import { confirmDeposit, recordDisbursement } from './support/adminSteps';
import { createUser } from './support/apiUser';
import { expect, test } from './support/fixtures';
import { allocateFunds } from './support/walletSteps';

const PROGRAM_TITLE = 'Solar installation';

test('Zakat is traceable from its calculation to the statement', async ({ app, server }) => {
  await createUser(server, 'Maryam', 'member');

  await test.step('calculate', async () => {
    await app.launchAs('Maryam');
    await app.pressButton('Calculator');
    await app.fillField('Cash and savings', '5050');
    await app.pressButton('Add gold');
    await app.fillField('Weight in grams', '50');
    await app.fillField('Karat', '24');
    await app.pressText('Gold nisab');
    await app.fillField('Pure gold, per gram', '40.48');
    await app.pressButton('Calculate Zakat');
    await expect(app.getByLabel('Zakat due: $176.85')).toBeVisible();
  });

  await test.step('deposit', async () => {
    await app.pressButton('Record deposit');
    await app.pressButton('Record $176.85');
    await app.pressText('Zakat deposit');
    await expect(app.getByText(/^HF\d+$/)).toBeVisible();
    await expect(app.getByText('Hirfa Foundation')).toBeVisible();
    await app.waitUntilSynced();
  });

  await test.step('confirm', async () => {
    await app.launchAs('reviewer');
    await confirmDeposit(app, 'Maryam');
  });

  await test.step('allocate', async () => {
    await app.launchAs('Maryam');
    await allocateFunds(app, PROGRAM_TITLE, '150');
    await expect(app.getByLabel('Available balance: $26.85')).toBeVisible();
    await app.waitUntilSynced();
  });

  await test.step('disburse', async () => {
    await app.launchAs('reviewer');
    await recordDisbursement(app, PROGRAM_TITLE, '1000');
    await app.launchAs('Maryam');
    await app.pressText(`Allocated to ${PROGRAM_TITLE}`);
    await expect(app.getByText('$1,000.00 of $4,470.00')).toBeVisible();
    await app.goBack();
  });

  await test.step('statement', async () => {
    await app.pressButton('Statement');
    const [statementPage] = await Promise.all([
      app.page.waitForEvent('popup'),
      app.pressButton('Share PDF'),
    ]);
    const getCells = (name) => statementPage.getByRole('table', { name }).locator('tbody td');

    await expect(getCells('Deposits')).toContainText(['Zakat', 'Confirmed', '$176.85']);
    await expect(getCells('Allocations')).toContainText([PROGRAM_TITLE, '$150.00']);
    await expect(getCells('Outcomes')).toContainText([PROGRAM_TITLE, '$1,000.00']);
  });
});
