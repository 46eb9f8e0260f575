const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const which = require('which');
const {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  OUTPUT_DIRECTORY,
  SERVER_ENVIRONMENT,
  SMTP_PORT,
} = require('./e2e/support/environment');

const APP_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'app');
const serverOptions = { cwd: 'server', env: SERVER_ENVIRONMENT };

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'tests', testMatch: '**/*.spec.js' },
    { name: 'screenshots', testMatch: '**/*.screenshots.js', timeout: 300_000 },
    { name: 'benchmarks', testDir: 'benchmarks', testMatch: '**/*.benchmark.js', timeout: 900_000 },
  ],
  webServer: [
    {
      ...serverOptions,
      command: `poetry run python manage.py prepare_database && poetry run uvicorn config.asgi:application --port ${API_PORT} --log-level warning`,
      url: `${API_URL}/health`,
    },
    {
      ...serverOptions,
      command: 'poetry run celery --app config worker --pool solo --loglevel warning',
      wait: { stdout: /\[queues\]/ },
    },
    { command: 'node e2e/support/smtpServer.js', port: SMTP_PORT },
    {
      command: `expo export --platform web --output-dir "${APP_DIRECTORY}" dev && sirv "${APP_DIRECTORY}" --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      url: APP_URL,
      timeout: 600_000,
    },
  ],
});
