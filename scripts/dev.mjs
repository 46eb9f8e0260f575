// Prepares the development database, then runs the API, the Celery worker and Expo together.
import { spawnSync } from 'node:child_process';
import { concurrently } from 'concurrently';

const serverOptions = {
  cwd: 'server',
  env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings' },
};

const preparation = spawnSync('poetry run python manage.py prepare_database', {
  ...serverOptions,
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(
  [
    {
      ...serverOptions,
      name: 'api',
      command: 'poetry run uvicorn config.asgi:application --host 0.0.0.0 --port 8000 --reload',
    },
    {
      ...serverOptions,
      name: 'worker',
      command:
        'poetry run celery --quiet --app config worker --beat --pool solo --loglevel warning',
    },
    // Expo needs the terminal itself for its QR code and keyboard shortcuts.
    { name: 'app', command: ['expo start dev', ...process.argv.slice(2)].join(' '), raw: true },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
