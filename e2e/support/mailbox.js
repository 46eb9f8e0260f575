import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from './environment';

export function createEmailAddress() {
  return `ann-${randomUUID().slice(0, 8)}@example.com`;
}

/** Waits for the next message that smtpServer.js stores for `email`, and returns its code. */
export async function readEmailCode(email) {
  const filePath = path.join(
    OUTPUT_DIRECTORY,
    'mail',
    encodeURIComponent(email.trim().toLowerCase()),
  );
  let code;
  await expect(async () => {
    [code] = (await readFile(filePath, 'utf8')).match(/\d{6}/);
  }).toPass({ timeout: 30_000 });
  await rm(filePath);
  return code;
}
