import { test } from './fixtures';

test('onboarding', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchWithState({});
  for (const pageNumber of [1, 2, 3]) {
    await app.getByRole('button', t('common.next')).waitFor();
    await captureScreen(`onboarding-walkthrough-${pageNumber}`);
    await app.pressButton(t('common.next'));
  }
  await captureScreen('onboarding-walkthrough-4');
  await app.pressButton(t('onboarding.getStarted'));
  await captureScreen('onboarding-language');
  await app.pressButton(t('common.continue'));
  await captureScreen('onboarding-role');
  await app.pressButton(t('common.continue'));
  await captureScreen('onboarding-sign-in');
  await app.signIn('maryam');
  await app.getByText(t('onboarding.profileTitle')).waitFor();
  await captureScreen('onboarding-profile');
});

test('sign-in without a connection', async ({ app, captureScreen }) => {
  await app.launchWithState({ onboardingDone: true });
  await app.page.route('**/auth/google', (route) => route.abort());
  await app.signIn('amina');
  await captureScreen('onboarding-sign-in-offline');
});

test('first sync', async ({ app, captureScreen }) => {
  await app.launchWithState({ onboardingDone: true });
  const syncRoute = new Promise((resolve) => app.page.route('**/sync*', resolve));
  await app.signIn('amina');
  await syncRoute;
  await captureScreen('onboarding-first-sync');
  await (await syncRoute).abort();
  await captureScreen('onboarding-first-sync-error');
});
