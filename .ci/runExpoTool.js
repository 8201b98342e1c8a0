import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');

/** Runs one of Expo's executables offline and resolves its standard output. */
export async function runExpoTool(executableName, args, { cwd, env }) {
  const executablePath = path.join(ROOT_DIRECTORY, 'node_modules/.bin', executableName);
  const { stdout } = await promisify(execFile)(executablePath, args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', ...env },
  });
  return stdout;
}
