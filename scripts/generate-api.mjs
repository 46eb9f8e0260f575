// Writes server/openapi.yaml from the Django views, and the app's API types from that file.
import { execSync } from 'node:child_process';

execSync('poetry run python manage.py spectacular --file openapi.yaml --validate --fail-on-warn', {
  cwd: 'server',
  env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings' },
  stdio: 'inherit',
});
execSync('openapi-typescript server/openapi.yaml --output src/services/api/schema.d.ts', {
  stdio: 'inherit',
});
