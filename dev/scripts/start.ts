/** Starts Expo and the dev server, and stops both when either ends. Other arguments go to the server. */
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

if (existsSync('.env')) process.loadEnvFile();

const serverArguments = process.argv.slice(2);
const usesFakeServer = serverArguments.includes('--fake-server');
const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill();
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function startExpo(): void {
  const env = {
    ...process.env,
    EXPO_NO_METRO_LAZY: '1',
    NIGHTJAR_FAKE_SERVER: usesFakeServer ? '1' : '',
  };
  superviseChild(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev'], {
      stdio: 'inherit',
      env,
    }),
  );
}

/** Builds first, because `go run` does not pass signals on to the program. */
function startServer(onListening: () => void): void {
  const executable = resolve('.expo/nightjar-dev');
  const build = spawnSync('go', ['build', '-o', executable, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (build.error)
    throw new Error(`run go: ${build.error.message}; see the README's prerequisites`);
  if (build.status !== 0) process.exit(1);

  const server = spawn(executable, serverArguments, {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  superviseChild(server);
  server.stdout.pipe(process.stdout);
  server.stdout.on('data', (output) => String(output).includes('listening on') && onListening());
}

process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

if (usesFakeServer) startExpo();
else startServer(startExpo);
