import { createUser } from './support/apiUser';
import { expect, test } from './support/fixtures';

test('acceptance 11: Account deletion', async ({ app, server }) => {
  const member = await createUser(server, 'Maryam', 'member');
  const queryBankAccounts = () =>
    server.queryDatabase(`SELECT last4 FROM bank_accounts WHERE user_id = '${member.id}'`);
  await app.launchAs('Maryam');
  await app.openTab('settings');
  await app.pressText('Bank accounts');
  await app.pressButton('Add bank account');
  await app.fillField('Bank name', 'City Bank');
  await app.fillField('IBAN or account number', 'DE89 3704 0044 0532 0130 00');
  await app.pressButton('Save');
  await expect(app.getByText('City Bank •••• 3000')).toBeVisible();
  await app.waitUntilSynced();
  expect(queryBankAccounts()).toEqual([{ last4: '3000' }]);
  await app.goBack();

  await app.pressText('Delete account');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete my account');

  await expect(app.getByRole('button', 'Sign in with Google')).toBeVisible();
  expect(queryBankAccounts()).toEqual([]);
});

test('acceptance 12: Themes', async ({ app }) => {
  const ramadanTextColor = 'rgb(248, 243, 230)';
  await app.launchAs('amina');
  await app.openTab('settings');
  await app.pressText('Theme');
  await app.pressText('Ramadan');

  await app.launch();

  await expect(app.getByRole('heading', /^Salam/)).toHaveCSS('color', ramadanTextColor);
  await app.openTab('settings');
  await app.pressText('Theme');
  await expect(app.getByRole('radio', 'Ramadan')).toBeChecked();
  await expect(app.getByRole('radio')).toHaveCount(8);
  await app.goBack();
  await app.pressText('Language');
  await expect(app.getByRole('radio')).toHaveCount(15);
});

test('a support message reaches the database', async ({ app, server }) => {
  await app.launchAs('amina');
  await app.openTab('settings');
  await app.pressText('Support');

  await app.fillField('Subject', 'Receipt');
  await app.fillField('Message', 'أحتاج إيصالًا');
  await app.pressButton('Send message');

  await expect
    .poll(() => server.queryDatabase("SELECT body FROM support_messages WHERE subject = 'Receipt'"))
    .toEqual([{ body: 'أحتاج إيصالًا' }]);
});
