import { test } from './fixtures';
import { expect } from '../support/fixtures';

const adminTest = test.extend({
  /** Starts on the Admin tab, and captures a screen only after its data has loaded. */
  captureScreen: async ({ app, captureScreen }, provide) => {
    await app.launchAs('reviewer');
    await app.openTab('admin');
    await provide(async (name) => {
      await expect(app.getByRole('progressbar', app.t('common.loading'))).toHaveCount(0);
      await captureScreen(`admin-${name}`);
    });
  },
});

const openQueue = (app, entity) =>
  app.pressButton(new RegExp(`^${app.t(`admin.entities.${entity}.queueTitle`)}: `));

adminTest('overview', async ({ app, captureScreen }) => {
  const { t } = app;
  await captureScreen('home');
  await app.getByText(t('admin.programs.title')).scrollIntoViewIfNeeded();
  for (const chart of ['months', 'kinds', 'funds', 'funnel']) {
    await app.getByRole('radio', t(`accounting.charts.${chart}`)).click();
    await captureScreen(`home-${chart}`);
  }
  await app.pressText(t('accounting.periods.custom'));
  await captureScreen('home-custom-period');
  await app.pressText(t('accounting.export.title'));
  await captureScreen('export');
  await app.goBack();
  await app.setOffline(true);
  await captureScreen('home-offline');
});

adminTest('contractors and applications', async ({ app, captureScreen }) => {
  const { t } = app;
  await openQueue(app, 'contractor');
  await app.pressText('Shapla');
  await captureScreen('contractor');
  await app.goBack();
  await app.pressText(t('admin.queue.decided.label'));
  await captureScreen('contractors-decided');
  await app.pressText('Itqan');
  await app.pressButton(t('admin.contractor.revoke'));
  await app.pressButton(t('admin.review.reject'));
  await captureScreen('contractor-revocation');
  await app.launch();
  await app.openTab('admin');
  await openQueue(app, 'application');
  await captureScreen('applications');
  await app.pressText('Jamila');
  await captureScreen('application');
  await app.pressButton(t('admin.review.reject'));
  await app.pressText(t('beneficiary.rejectionReasons.unreachable'));
  await captureScreen('application-rejection');
});

adminTest('deposits', async ({ app, captureScreen }) => {
  const { t } = app;
  await openQueue(app, 'deposit');
  await app.pressText('Amina');
  await captureScreen('deposit');
  await app.pressButton(t('accounting.deposits.correct'));
  await captureScreen('deposit-correction');
  await app.goBack();
  await app.goBack();
  await app.page.getByRole('checkbox').first().click();
  await captureScreen('deposits');
  await app.pressText(t('accounting.deposits.selectShown'));
  await app.pressButton(t('admin.review.approve'));
  await captureScreen('deposits-approval');
  await app.pressSheetButton(t('admin.review.approve'));
  await expect(app.getByText(t('admin.queue.pending.emptyTitle'))).toBeVisible();
  await captureScreen('deposits-empty');
  await app.page.route('**/admin/deposits*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await app.pressText(t('admin.queue.decided.label'));
  await captureScreen('deposits-error');
});

adminTest('programs', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.pressText(t('admin.programs.title'));
  await captureScreen('programs');
  await app.getByRole('radio', t('programs.statuses.running')).click();
  await app
    .getByRole('button', new RegExp(t('programs.statuses.running')))
    .first()
    .click();
  await captureScreen('program');
  await app.pressText(t('admin.roster.caption'));
  await captureScreen('program-roster');
  await app.goBack();
  await app.pressButton(t('admin.programs.close.label'));
  await captureScreen('program-close');
  await app.pressSheetButton(t('common.goBack'));
  await app.pressText(t('accounting.disbursements.title'));
  await captureScreen('program-payments');
  await app.pressButton(t('accounting.disbursements.record'));
  await captureScreen('program-payment-form');
  await app.goBack();
  await app.pressText(t('accounting.disbursements.reverse'));
  await captureScreen('program-payment-reversal');
  await app.goBack();
  await app.pressButton(t('accounting.disbursements.record'));
  await app.fillField(t('form.amount'), '100');
  await app.page.route('**/ops', (route) => route.abort());
  await app.pressSubmitButton();
  await captureScreen('program-payment-unconfirmed');
});

adminTest('projects', async ({ app, captureScreen }) => {
  const { t } = app;
  await openQueue(app, 'project');
  await app.pressText(t('admin.queue.decided.label'));
  await captureScreen('projects');
  await app.pressText('Village water well');
  await captureScreen('project');
  await app.pressButton(t('common.edit'));
  await captureScreen('project-editor');
});

adminTest('lists', async ({ app, captureScreen }) => {
  const { t } = app;
  const titlesByName = {
    donations: t('accounting.donations.title'),
    volunteers: t('admin.volunteers.title'),
    support: t('admin.support.title'),
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await app.pressText(title);
    await captureScreen(`list-${name}`);
    await app.goBack();
  }
  await app.pressText(t('accounting.instructions.title'));
  await captureScreen('instructions');
  await app.pressText('London');
  await captureScreen('instruction-editor');
});
