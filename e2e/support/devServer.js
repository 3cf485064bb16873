import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import getPort from 'get-port';

export const SERVER_BINARY = path.resolve('server/dist/dev');

/** Starts the dev server on a new, seeded database. */
export async function startDevServer() {
  const port = await getPort();
  const databaseName = `hirfa_e2e_${randomUUID().replaceAll('-', '')}`;
  const serverProcess = spawn(SERVER_BINARY, {
    cwd: 'server',
    env: {
      ...process.env,
      DATABASE_URL: `postgres:///${databaseName}`,
      HTTP_ADDRESS: `localhost:${port}`,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  await new Promise((resolve, reject) => {
    serverProcess.stdout.on('data', (output) => output.includes('listens on') && resolve());
    exitPromise.then(([exitCode]) => reject(new Error(`dev server exited with code ${exitCode}`)));
  });

  return {
    port,
    url: `http://localhost:${port}`,

    /** Returns the rows of a SELECT statement. */
    queryDatabase(statement) {
      const command = `SELECT coalesce(json_agg(result), '[]') FROM (${statement}) AS result`;
      return JSON.parse(
        execFileSync('psql', [
          '--no-psqlrc',
          '--tuples-only',
          '--no-align',
          '--command',
          command,
          databaseName,
        ]),
      );
    },

    async stop() {
      serverProcess.kill('SIGKILL');
      await exitPromise;
      execFileSync('dropdb', ['--force', databaseName]);
    },
  };
}
