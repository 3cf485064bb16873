import { test } from './fixtures';
import { createUser, signInThroughApi } from '../support/apiUser';

const pressConfirmButton = (app) => app.page.getByRole('dialog').getByRole('button').nth(1).click();

test('wallet with records', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('amina');
  await captureScreen('wallet-home');
  await app.pressButton(`${t('common.seeAll')}: ${t('wallet.impact.title')}`);
  await captureScreen('wallet-impact');
  await app.pressText('Solar installation');
  await captureScreen('wallet-allocation-detail');
  await app.goBack();
  await app.goBack();
  await app.openTab('programs');
  await captureScreen('wallet-programs');
  await app.fillField(t('programs.search'), 'solar');
  await app.pressText('Solar installation');
  await captureScreen('wallet-program-detail');
  await app.goBack();
  await app.fillField(t('programs.search'), 'astronomy');
  await captureScreen('wallet-programs-no-matches');
  await app.openTab('activity');
  await captureScreen('wallet-activity');
  await app.pressText(t('activity.deposit.create.zakat'));
  await captureScreen('wallet-deposit-detail');
  await app.goBack();
  await app.openTab('settings');
  await app.pressText(t('wallet.bank.title'));
  await captureScreen('wallet-bank-accounts');
  await app.pressButton(t('wallet.bank.add'));
  await app.fillField(t('wallet.bank.accountNumber'), 'DE88 3704 0044 0532 0130 00');
  await app.pressButton(t('common.save'));
  await captureScreen('wallet-bank-account-error');
});

test('allocation that the server rejects', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('amina');
  await app.pressButton(t('wallet.allocate'));
  await captureScreen('wallet-allocate');
  await app.fillField(t('programs.search'), 'solar');
  await app.pressText('Solar installation');
  await app.fillField(t('form.amount'), '90000');
  await app.pressButton(t('common.continue'));
  await captureScreen('wallet-allocate-error');
  await app.fillField(t('form.amount'), '200');
  await app.pressButton(t('common.continue'));
  await captureScreen('wallet-allocate-confirm');
  await app.page.route('**/ops', (route) =>
    route.fulfill({ status: 422, json: { code: 'goal_reached' } }),
  );
  await pressConfirmButton(app);
  await app.openTab('activity');
  await captureScreen('wallet-activity-rejected');
});

test('empty wallet, then the largest deposit offline', async ({ app, server, captureScreen }) => {
  const { t } = app;
  await createUser(server, 'Maryam', 'member', { country: 'ID', currency: 'IDR' });
  await app.launchAs('Maryam');
  await captureScreen('wallet-home-empty');
  await app.openTab('activity');
  await captureScreen('wallet-activity-empty');
  await app.openTab('home');
  await app.pressButton(t('wallet.allocate'));
  await captureScreen('wallet-allocate-empty');
  await app.pressButton(t('wallet.recordDeposit'));
  await app.fillField(t('form.amount'), '10000000');
  await captureScreen('wallet-deposit');
  await app.setOffline(true);
  await app.pressSubmitButton();
  await captureScreen('wallet-home-offline');
  await app.openTab('settings');
  await app.pressText(t('sync.title'));
  await captureScreen('wallet-sync-pending');
});

test('deposit that a reviewer corrected', async ({ app, server, captureScreen }) => {
  const member = await createUser(server, 'Maryam', 'member');
  const { id } = await member.sendOp('deposit.create', {
    kind: 'zakat',
    amountMinor: 500_00,
    currency: 'USD',
    date: '2025-01-08',
  });
  const reviewer = await signInThroughApi(server, 'reviewer');
  await reviewer.sendOp('deposit.review', { id, decision: 'approved', amountMinor: 50_00 });
  await app.launchAs('Maryam');
  await app.openTab('activity');
  await captureScreen('wallet-activity-corrected');
  await app.pressText(app.t('activity.deposit.create.zakat'));
  await captureScreen('wallet-deposit-corrected');
});
