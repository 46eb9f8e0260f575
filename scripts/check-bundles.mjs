// Exports the iOS and Android bundles and fails if either contains a file that must not ship.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'artifacts/bundles';
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|content\/(readings|guide|email))\//;

execSync(
  `expo export --platform ios --platform android --no-bytecode --source-maps external --output-dir ${OUTPUT_DIRECTORY}`,
  { env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' }, stdio: 'inherit' },
);

for (const platform of ['ios', 'android']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8'));
  if (!sources.includes('/App.js')) {
    throw new Error(`The source map of platform=${platform} does not list /App.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none for development or the server`);
}
