import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort, { makeRange } from 'get-port';

export const SERVER_BINARY = path.resolve('server/dist/dev');

const STARTUP_TIMEOUT_MS = 60_000;
/** Below the ephemeral range, where any connection could take a port before the server binds it. */
const FIRST_PORT = 20_000;
const PORTS_PER_WORKER = 100;

/**
 * Starts the dev server on a new, seeded database.
 *
 * @param {Record<string, string>} [postgresEnvironment] PG* variables that select another cluster.
 */
export async function startDevServer(postgresEnvironment) {
  const firstPort = FIRST_PORT + Number(process.env.TEST_PARALLEL_INDEX) * PORTS_PER_WORKER;
  const port = await getPort({ port: makeRange(firstPort, firstPort + PORTS_PER_WORKER - 1) });
  const url = `http://localhost:${port}`;
  const databaseName = `hirfa_e2e_${randomUUID().replaceAll('-', '')}`;
  const env = {
    ...process.env,
    ...postgresEnvironment,
    DATABASE_URL: `postgres:///${databaseName}`,
    HTTP_ADDRESS: `localhost:${port}`,
  };
  let serverProcess, exitPromise;

  async function start() {
    serverProcess = spawn(SERVER_BINARY, {
      cwd: 'server',
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    exitPromise = once(serverProcess, 'exit');
    await expect(() => fetch(`${url}/health`)).toPass({
      intervals: [100],
      timeout: STARTUP_TIMEOUT_MS,
    });
  }

  async function kill() {
    serverProcess.kill('SIGKILL');
    await exitPromise;
  }

  async function stop() {
    await kill();
    execFileSync('dropdb', ['--force', databaseName], { env });
  }

  /** Returns the rows of a SELECT statement. */
  function queryDatabase(statement) {
    const command = `SELECT coalesce(json_agg(result), '[]') FROM (${statement}) AS result`;
    return JSON.parse(
      execFileSync(
        'psql',
        ['--no-psqlrc', '--tuples-only', '--no-align', '--command', command, databaseName],
        { env },
      ),
    );
  }

  await start();
  return { port, url, start, kill, stop, queryDatabase };
}
