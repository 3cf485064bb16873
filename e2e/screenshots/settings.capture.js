import { test } from './fixtures';

const TITLE_KEYS = {
  roles: 'settings.roles',
  theme: 'settings.theme',
  language: 'settings.language',
  sync: 'sync.title',
  support: 'settings.support.title',
  privacy: 'privacy.title',
  deletion: 'settings.deletion.title',
};

test('settings', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.launchAs('amina');
  await app.pressButton(t('settings.profile'));
  await captureScreen('settings-profile');
  await app.goBack();
  await app.openTab('settings');
  await captureScreen('settings');
  for (const [name, titleKey] of Object.entries(TITLE_KEYS)) {
    await app.pressText(t(titleKey));
    await captureScreen(`settings-${name}`);
    await app.goBack();
  }
  await app.pressButton(t('settings.signOut'));
  await captureScreen('settings-sign-out');
});

test('corrupt outbox', async ({ app, captureScreen }) => {
  await app.launchAs('amina');
  await app.page.evaluate(() => {
    const { userId } = JSON.parse(localStorage.getItem('previewSession'));
    localStorage.setItem(`account:${userId}:outbox`, '{');
  });
  await app.launch();
  await app.getByText(app.t('sync.storageErrorTitle')).waitFor();
  await captureScreen('settings-storage-error');
});
