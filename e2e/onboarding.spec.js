import { expect, test } from './support/fixtures';

test('acceptance 1: First launch', async ({ app, page }) => {
  await app.launch();
  for (const label of ['Next', 'Next', 'Next', 'Get started']) {
    await app.pressButton(label);
  }

  await app.pressText('العربية');
  await app.pressButton('متابعة');
  const backButtonBox = await app.getByRole('button', 'رجوع').boundingBox();
  expect(backButtonBox.x).toBeGreaterThan(page.viewportSize().width / 2);
  await app.pressButton('متابعة');

  await app.launch();
  await expect(app.getByRole('button', 'تسجيل الدخول عبر Google')).toHaveCSS('direction', 'rtl');
});

test('a new user signs in and saves a profile', async ({ app, server }) => {
  await app.launchWithState({ onboardingDone: true, onboardingRole: 'member' });

  await app.signIn('maryam');
  await app.fillField('Your name', 'Maryam Noor');
  await app.selectOption('Country', 'PK');
  await app.pressButton('Continue');

  await expect(app.getByText('No deposits yet')).toBeVisible();
  await app.waitUntilSynced();
  expect(
    server.queryDatabase(
      "SELECT country, currency, roles FROM users WHERE display_name = 'Maryam Noor'",
    ),
  ).toEqual([{ country: 'PK', currency: 'PKR', roles: ['member'] }]);
});
