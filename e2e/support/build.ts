import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = resolve('dev/dist');
export const SERVER_EXECUTABLE = resolve('.expo/nightjar-e2e');

const runCommand = promisify(execFile);

/** Builds the dev server and the browser bundle of the dev entry. SKIP_BUILD=1 reuses the last ones. */
export default async function build(): Promise<void> {
  if (process.env.SKIP_BUILD) return;
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await Promise.all([
    runCommand('go', ['build', '-o', SERVER_EXECUTABLE, './dev'], { cwd: 'server' }),
    runCommand(
      'npx',
      ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', 'dist', 'dev'],
      { env },
    ),
  ]);
}
