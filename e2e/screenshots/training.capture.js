import { test } from './fixtures';
import { createUser } from '../support/apiUser';
import { createOpenProgram } from '../support/trainingData';
import { advanceSteps, openProgram } from '../support/trainingSteps';

const closeSheet = (app) => app.page.keyboard.press('Escape');

async function scrollToEnd({ page }) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
}

test('contractor with a class', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('noor');
  await captureScreen('contractor-home');
  await scrollToEnd(app);
  await captureScreen('contractor-home-programs');
  await app.pressText('Zainab Bello');
  await captureScreen('contractor-enrollments');
  await app.pressText(t('contractor.filters.trainees'));
  await app.pressText('Hauwa Sani');
  await captureScreen('contractor-enrollments-trainee');
  await app.pressButton(t('contractor.classMilestone.title'));
  await captureScreen('contractor-class-milestones');
  await app.pressSheetButton(/Supervised installation/);
  await app.pressText('Asabe Umar');
  await captureScreen('contractor-class-roster');
  await app.goBack();
  await app.setOffline(true);
  await app.pressText('Mounting and wiring');
  await captureScreen('contractor-enrollments-offline');
  await app.setOffline(false);
  await app.goBack();
  await app.pressButton(`${t('common.seeAll')}: ${t('programs.yourPrograms')}`);
  await captureScreen('contractor-programs');
  await app.pressText('Solar installation');
  await captureScreen('contractor-manage');
  await app.pressButton(t('contractor.programActions.close.label'));
  await captureScreen('contractor-manage-close');
  await closeSheet(app);
  await app.pressText(t('contractor.editProgram'));
  for (const step of ['subject', 'schedule', 'capacity']) {
    await captureScreen(`contractor-editor-${step}`);
    await advanceSteps(app);
  }
  await app.pressButton(t('contractor.editor.addMilestone'));
  await app.pressButton(t('common.save'));
  await captureScreen('contractor-editor-milestones-error');
  await app.launch();
  await app.pressText(t('programs.statuses.running'));
  await app.pressText(t('contractor.disbursements.title'));
  await captureScreen('contractor-disbursements');
  await app.launch();
  await app.pressText('Phone repair');
  await captureScreen('contractor-manage-draft');
  await app.goBack();
  await app.openTab('activity');
  await captureScreen('contractor-activity');
  await app.openTab('programs');
  await captureScreen('contractor-programs-tab');
});

test('contractor without trainees', async ({ app, server, captureScreen }) => {
  const { t } = app;
  await createUser(server, 'Samira', 'contractor');
  await app.launchAs('Samira');
  await captureScreen('contractor-home-unregistered');
  await app.pressButton(t('contractor.registration.statuses.none.action'));
  await app.pressButton(t('contractor.registration.submit'));
  await captureScreen('contractor-registration-error');
  await app.launchAs('shapla');
  await captureScreen('contractor-home-pending');
  await app.launchAs('fasttrack');
  await captureScreen('contractor-home-rejected');
  await createOpenProgram(server, 'Farid', { seats: 8, milestoneTitles: ['Glazing'] });
  await app.launchAs('Farid');
  await app.pressText(t('contractor.enrollments.title'));
  await captureScreen('contractor-enrollments-empty');
  await app.goBack();
  await app.pressText('Pottery for market');
  await app.pressText(t('contractor.disbursements.title'));
  await captureScreen('contractor-disbursements-empty');
});

test('application', async ({ app, server, captureScreen }) => {
  const { t } = app;
  async function captureStep(name) {
    await captureScreen(`beneficiary-application-${name}`);
    await advanceSteps(app);
  }
  await createUser(server, 'Lina', 'beneficiary');
  await app.launchAs('Lina');
  await captureScreen('beneficiary-home-empty');
  await openProgram(app, 'Solar installation');
  await captureScreen('beneficiary-program-disabled');
  await app.pressButton(t('beneficiary.apply'));
  await app.fillField(t('beneficiary.application.labels.householdSize'), '5');
  await captureStep('household');
  await app.pressButton(t('common.next'));
  await captureScreen('beneficiary-application-error');
  await app.pressButton(t('programs.fields.increase'));
  await advanceSteps(app);
  await app.fillField(t('beneficiary.application.labels.monthlyIncome'), '80');
  await captureStep('income');
  await app.pressText(t('beneficiary.circumstances.unemployed'));
  await captureStep('circumstances');
  await app.pressText(t('common.trades.tailoring'));
  await captureStep('trade');
  await app.fillField(t('form.phone'), '202 555 0123');
  await captureStep('phone');
  await captureScreen('beneficiary-application-summary');
});

test('beneficiary path', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('yusuf');
  await captureScreen('beneficiary-home');
  await scrollToEnd(app);
  await captureScreen('beneficiary-home-milestones');
  await app.pressText('Solar installation');
  await captureScreen('beneficiary-program-enrolled');
  await app.launchAs('kamran');
  await captureScreen('beneficiary-home-rejected');
  await app.pressText(t('beneficiary.application.title'));
  await captureScreen('beneficiary-own-application');
  await app.launchAs('safiya');
  await captureScreen('beneficiary-home-approved');
  await openProgram(app, 'Solar installation');
  await app.pressButton(t('beneficiary.enroll.label'));
  await captureScreen('beneficiary-program-consent');
});
