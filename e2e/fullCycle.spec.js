import { approveApplication, approveContractor } from './support/adminSteps';
import { createUser } from './support/apiUser';
import { expect, test } from './support/fixtures';
import { advanceSteps, confirmAction, openProgram, pickDate } from './support/trainingSteps';
import { allocateFunds, recordDeposit } from './support/walletSteps';

const ORG_NAME = 'Crescent Workshop';
const PROGRAM_TITLE = 'Cabinet making';

async function registerContractor(app) {
  await app.pressButton('Register as a provider');
  await app.fillField('Organisation name', ORG_NAME);
  await app.pressText('Carpentry');
  await app.fillField('City', 'Dearborn');
  await app.fillField('Phone number', '(202) 555-0123');
  await app.pressButton('Send for review');
  await expect(app.getByText('Waiting for review')).toBeVisible();
}

async function publishProgram(app) {
  await app.pressButton('New program');
  await app.fillField('Title', PROGRAM_TITLE);
  await app.pressText('Carpentry');
  await advanceSteps(app);
  await pickDate(app, 'Start date', '2030-02-01');
  await pickDate(app, 'End date', '2030-04-30');
  await advanceSteps(app);
  await app.fillField('Seats', '8');
  await app.fillField('Funding goal', '1,000');
  await advanceSteps(app);
  await app.fillField('Milestone 1', 'Joints');
  await app.pressButton('Add a milestone');
  await app.fillField('Milestone 2', 'First order');
  await app.pressButton('Save draft');
  await confirmAction(app, 'Publish');
  await expect(app.getByText('Open')).toBeVisible();
}

async function fundProgram(app) {
  await recordDeposit(app, '500.00');
  await allocateFunds(app, PROGRAM_TITLE, '200.00');
  await expect(app.getByLabel('Available balance: $300.00')).toBeVisible();
}

async function submitApplication(app) {
  await app.pressButton('Apply');
  await app.fillField('People in your home', '4');
  await advanceSteps(app);
  await app.fillField('People you support', '3');
  await advanceSteps(app);
  await app.fillField('Monthly income', '0');
  await advanceSteps(app);
  await app.pressText('Single parent');
  await advanceSteps(app);
  await app.pressText('Carpentry');
  await advanceSteps(app);
  await app.fillField('Phone number', '202 555 0199');
  await advanceSteps(app);
  await app.pressButton('Send application');
  await expect(app.getByText('Wait for our answer')).toBeVisible();
}

async function requestEnrollment(app) {
  await openProgram(app, PROGRAM_TITLE);
  await app.pressButton('Enroll');
  await app.pressSheetButton('Agree and enroll');
  await expect(app.getByText('Requested')).toBeVisible();
}

async function trainBeneficiary(app) {
  await expect(app.getByText('$200.00 of $1,000.00')).toBeVisible();
  await app.pressText('Lina');
  await app.pressButton('Accept');
  await app.pressText('Lina');
  await app.pressText('Joints');
  await app.pressText('First order');
  await confirmAction(app, 'Graduate');
  await confirmAction(app, 'Mark independent');
  await expect(app.getByText('Independent')).toBeVisible();
}

test("the full cycle takes a member's deposit to an independent graduate", async ({
  app,
  server,
}) => {
  test.slow();
  await createUser(server, 'Farid', 'contractor');
  await createUser(server, 'Maryam', 'member');
  await createUser(server, 'Lina', 'beneficiary');

  async function runAs(login, runSteps) {
    await app.launchAs(login);
    await runSteps(app);
    await app.waitUntilSynced();
  }

  await runAs('Farid', registerContractor);
  await runAs('reviewer', () => approveContractor(app, ORG_NAME));
  await runAs('Farid', publishProgram);
  await runAs('Maryam', fundProgram);
  await runAs('Lina', submitApplication);
  await runAs('reviewer', () => approveApplication(app, 'Lina'));
  await runAs('Lina', requestEnrollment);
  await runAs('Farid', trainBeneficiary);

  await app.launchAs('Lina');
  await expect(app.getByLabel('Independence: Done')).toBeVisible();
  await app.launchAs('Maryam');
  await app.pressButton('See all: Your impact');
  await expect(app.getByLabel('Graduated: 1').last()).toBeVisible();
  await expect(app.getByLabel('Independent: 1')).toBeVisible();
});
