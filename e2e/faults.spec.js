import { createUser } from './support/apiUser';
import { startDevServer } from './support/devServer';
import { test as appTest, expect } from './support/fixtures';
import { startPostgresCluster } from './support/postgresCluster';
import { allocateFunds, recordDeposit } from './support/walletSteps';

/** What happens to consecutive requests of one route. The pattern repeats. */
const FAULT_PATTERN = [
  'dropResponse',
  'none',
  'dropRequest',
  'dropResponse',
  'none',
  'none',
  'dropResponse',
  'none',
];

let cluster;

const test = appTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern here.
  server: async ({}, provide) => {
    cluster = startPostgresCluster();
    const server = await startDevServer(cluster.environment);
    await provide(server);
    await server.kill();
    cluster.remove();
  },
});

/** Returns the faults injected so far. */
async function injectFaults(page, urlPattern) {
  const injectedFaults = [];
  await page.route(urlPattern, async (route) => {
    const fault = FAULT_PATTERN[injectedFaults.length % FAULT_PATTERN.length];
    injectedFaults.push(fault);
    if (fault === 'dropResponse') {
      await Promise.allSettled([route.fetch()]);
    }
    await (fault === 'none' ? route.continue() : route.abort());
  });
  return injectedFaults;
}

test('every saved op is committed exactly once through dropped packets, a killed server and a PostgreSQL crash', async ({
  app,
  page,
  server,
}) => {
  test.slow();
  const member = await createUser(server, 'Maryam', 'member');
  await app.launchAs('Maryam');
  const opFaults = await injectFaults(page, '**/ops');
  await injectFaults(page, '**/sync*');
  // Coming to the foreground skips the backoff and gives an exhausted item new attempts.
  const foregroundApp = () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const queryAmounts = (table) =>
    server
      .queryDatabase(`SELECT amount_minor FROM ${table} WHERE user_id = '${member.id}' ORDER BY 1`)
      .map((row) => row.amount_minor / 100);

  const events = [
    server.kill,
    server.start,
    cluster.crash,
    () => app.launch(),
    cluster.start,
    foregroundApp,
  ];
  for (const [index, causeEvent] of events.entries()) {
    await recordDeposit(app, String(100 + index));
    await causeEvent();
    await allocateFunds(app, 'Solar installation', String(10 + index));
    await expect(app.getByLabel(`Available balance: $${90 * (index + 1)}.00`)).toBeVisible();
    await foregroundApp();
  }
  await expect(async () => {
    await foregroundApp();
    expect(await app.readOutbox()).toEqual([]);
  }).toPass({ intervals: [200] });

  expect(queryAmounts('deposits')).toEqual([100, 101, 102, 103, 104, 105]);
  expect(queryAmounts('allocations')).toEqual([10, 11, 12, 13, 14, 15]);
  expect(
    server.queryDatabase(`SELECT id FROM audit_entries WHERE owner_id = '${member.id}'`),
  ).toHaveLength(12);
  expect(opFaults.length).toBeGreaterThanOrEqual(24);
  await expect(app.getByLabel('Available balance: $540.00')).toBeVisible();
});
