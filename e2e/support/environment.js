const path = require('node:path');

// Runs with different E2E_PORT values share no port, database or file.
const FIRST_PORT = Number(process.env.E2E_PORT ?? 8200);
const [API_PORT, APP_PORT, SMTP_PORT] = [FIRST_PORT, FIRST_PORT + 1, FIRST_PORT + 2];

function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/aroha');
  url.pathname += `_e2e_${FIRST_PORT}`;
  return url.href;
}

module.exports = {
  API_PORT,
  APP_PORT,
  SMTP_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
  OUTPUT_DIRECTORY: path.resolve(__dirname, `../../artifacts/e2e-${FIRST_PORT}`),
  SERVER_ENVIRONMENT: {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: getDatabaseUrl(),
    EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    // Every test signs up from the same address, and the counters outlive a run.
    RATE_LIMIT_GUEST_SIGN_UP: '100000/hour',
    RATE_LIMIT_SIGN_IN: '100000/hour',
  },
};
