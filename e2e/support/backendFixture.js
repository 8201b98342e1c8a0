import { test as baseTest } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readLatestCode, startLoopbackBackend } from '../../backend/test/support/loopbackBackend.js';

// Playwright reads a fixture's dependencies from this destructuring pattern.
// eslint-disable-next-line no-empty-pattern
async function provideBackend({}, runTests) {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'doughkeep-mail-'));
  const { url, stop } = await startLoopbackBackend({ port: 0, mailDirectory });
  await runTests({ url, readLatestCode: (email) => readLatestCode(mailDirectory, email) });
  await stop();
  await rm(mailDirectory, { recursive: true });
}

/** Playwright's `test`, with a real `backend` on a throwaway database: `{url, readLatestCode(email)}`. */
export const test = baseTest.extend({ backend: [provideBackend, { scope: 'worker' }] });
