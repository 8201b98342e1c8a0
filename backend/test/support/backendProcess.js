import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const ENTRY_PATH = join(import.meta.dirname, '../../index.js');

/** Runs the production entry on a free loopback port, and resolves once it listens. */
export async function startBackendProcess(environment) {
  const childProcess = spawn(process.execPath, [ENTRY_PATH], {
    env: { HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(childProcess, 'exit');
  const logReader = createInterface(childProcess.stdout);

  async function waitForLogMessage(pattern) {
    for await (const [line] of on(logReader, 'line', { close: ['close'] })) {
      const match = JSON.parse(line).msg.match(pattern);
      if (match) return match[0];
    }
    throw new Error(`The backend exited before it logged ${pattern}`);
  }

  return {
    origin: await waitForLogMessage(/http:\S+/),
    processId: childProcess.pid,
    async beginShutdown() {
      childProcess.kill('SIGTERM');
      await waitForLogMessage(/shutting down/);
    },
    async waitForExitCode() {
      const [exitCode] = await exitEvent;
      return exitCode;
    },
    kill: () => childProcess.kill('SIGKILL'),
  };
}
