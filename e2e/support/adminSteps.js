import { expect } from '@playwright/test';

/** Each step starts on any tab of a reviewer, in English. */

/** Opens the queue that a tile of the Admin tab names. */
export async function openQueue(app, title) {
  await app.openTab('admin');
  await app.pressButton(new RegExp(`^${title}: `));
}

/** Opens the most recently published program that matches programTitle. */
export async function openProgram(app, programTitle) {
  await app.openTab('admin');
  await app.pressText('Programs and payments');
  await app.fillField('Search by trade, city or provider', programTitle);
  await app.pressText(programTitle);
}

/** Opens an item of the current queue, approves it, and returns to the Admin tab. */
async function approveItem(app, queueTitle, text) {
  await app.pressText(text);
  await app.pressButton('Approve');
  await app.pressSheetButton('Approve');
  await expect(app.getByRole('heading', queueTitle)).toBeVisible();
  await expect(app.getByText(/^Not saved: /)).toHaveCount(0);
  await app.goBack();
}

/** The steps below end on the Admin tab, once the server has committed their op. */

export async function approveContractor(app, orgName) {
  await openQueue(app, 'Contractors');
  await approveItem(app, 'Contractors', orgName);
}

export async function approveApplication(app, applicantName) {
  await openQueue(app, 'Applications');
  await approveItem(app, 'Applications', applicantName);
}

/** Confirms the member's oldest pending deposit. */
export async function confirmDeposit(app, memberName) {
  await openQueue(app, 'Deposits');
  await app.fillField('Reference, name or amount', memberName);
  await approveItem(app, 'Deposits', memberName);
}

export async function recordDisbursement(app, programTitle, amount) {
  await openProgram(app, programTitle);
  await app.pressText('Payments to the provider');
  await app.pressButton('Record payment');
  await app.fillField('Amount', amount);
  await app.pressButton(/^Record .*\d/);
  for (const heading of ['Payments to the provider', 'Program', 'Programs and payments']) {
    await expect(app.getByRole('heading', heading)).toBeVisible();
    await app.goBack();
  }
}
