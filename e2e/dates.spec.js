import { createUser } from './support/apiUser';
import { expect, test } from './support/fixtures';
import { recordDeposit } from './support/walletSteps';

// At each of these instants the UTC date is another day.
const LOCAL_TIMES = {
  'Asia/Jakarta': '2025-01-08T00:30:00+07:00',
  'America/Los_Angeles': '2025-01-08T23:30:00-08:00',
  'Pacific/Kiritimati': '2025-01-08T00:30:00+14:00',
};

for (const [timezoneId, localTime] of Object.entries(LOCAL_TIMES)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a deposit keeps its local calendar date', async ({ app, page, server }) => {
      const member = await createUser(server, 'Maryam', 'member');
      await page.clock.install({ time: localTime });
      await app.launchAs('Maryam');

      await recordDeposit(app, '5');
      await app.pressText('Zakat deposit');
      await app.waitUntilSynced();

      await expect(app.getByLabel('Date: Jan 8, 2025')).toBeVisible();
      expect(
        server.queryDatabase(`SELECT date FROM deposits WHERE user_id = '${member.id}'`),
      ).toEqual([{ date: '2025-01-08' }]);
    });
  });
}
