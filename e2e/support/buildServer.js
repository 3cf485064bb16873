import { execFileSync } from 'node:child_process';

import { SERVER_BINARY } from './devServer';

export default function buildServer() {
  execFileSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], { stdio: 'inherit' });
}
