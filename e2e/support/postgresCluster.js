import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const NOBODY_USER_ID = 65534;

/** Starts a PostgreSQL cluster that a test may crash. It listens only on a socket in its own directory. */
export function startPostgresCluster() {
  const binaryDirectory = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const dataDirectory = path.join(tmpdir(), `hirfa-${randomUUID().slice(0, 8)}`);
  const environment = { PGHOST: dataDirectory, PGPORT: '5432', PGUSER: 'hirfa' };

  function runTool(name, ...toolArguments) {
    execFileSync(path.join(binaryDirectory, name), ['--pgdata', dataDirectory, ...toolArguments], {
      cwd: tmpdir(),
      env: { ...process.env, ...environment },
      // PostgreSQL refuses to run as root.
      uid: process.getuid() === 0 ? NOBODY_USER_ID : undefined,
    });
  }

  const start = () =>
    runTool(
      'pg_ctl',
      'start',
      '--log',
      path.join(dataDirectory, 'server.log'),
      '--options',
      `-h '' -k ${dataDirectory}`,
    );
  const crash = () => runTool('pg_ctl', 'stop', '--mode', 'immediate');

  function remove() {
    crash();
    rmSync(dataDirectory, { recursive: true });
  }

  runTool(
    'initdb',
    '--auth',
    'trust',
    '--username',
    environment.PGUSER,
    '--encoding',
    'UTF8',
    '--no-locale',
  );
  start();
  return { environment, start, crash, remove };
}
