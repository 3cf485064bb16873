// Exports the Android and iOS production bundles, and fails if one includes a module from dev/.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));

execFileSync('expo', ['export', '--platform', 'android', '--platform', 'ios', '--source-maps'], {
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.org', ...process.env },
  stdio: 'inherit',
});

for (const [platform, { bundle }] of Object.entries(readJson('dist/metadata.json').fileMetadata)) {
  const { sources } = readJson(`dist/${bundle}.map`);
  if (!sources.includes('/services/googleSignIn.js')) {
    throw new Error(`${platform} source map does not list /services/googleSignIn.js`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`${platform} bundle includes ${devSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${(statSync(`dist/${bundle}`).size / 1e6).toFixed(2)} MB, no dev module`,
  );
}
