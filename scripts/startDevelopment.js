// Runs the dev server, Metro and the browser preview until one of them exits.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { LOGINS } from '../mobile/dev/automation/logins.js';
import { waitForUrl } from '../mobile/dev/automation/waitForUrl.js';

const { PORT = '8000', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;
const SERVICES = [
  {
    name: 'Preview',
    url: `http://localhost:${PREVIEW_PORT}`,
    healthPath: '/',
    directory: 'mobile',
    command: 'node_modules/.bin/vite',
    args: [
      'dev',
      '--config=dev/vite.config.js',
      `--port=${PREVIEW_PORT}`,
      '--strictPort',
      '--logLevel=warn',
    ],
  },
  {
    name: 'Server',
    url: `http://localhost:${PORT}`,
    healthPath: '/health',
    directory: 'backend',
    command: 'poetry',
    args: ['run', 'python', '-m', 'dev'],
  },
  {
    name: 'Metro',
    url: `http://localhost:${METRO_PORT}`,
    healthPath: '/status',
    directory: 'mobile',
    command: 'node_modules/.bin/react-native',
    args: ['start', `--port=${METRO_PORT}`, '--no-interactive'],
  },
];

const shutdown = new AbortController();

const stopWithError = message => {
  if (!shutdown.signal.aborted) {
    console.error(message);
    process.exitCode = 1;
    shutdown.abort();
  }
};

const startService = ({ name, url, healthPath, directory, command, args }) => {
  const child = spawn(command, args, {
    cwd: path.resolve(import.meta.dirname, '..', directory),
    env: { ...process.env, VITE_SERVER_PORT: PORT },
    signal: shutdown.signal,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('error', error => stopWithError(`${name} did not start: ${error.message}`));
  child.on('exit', (code, signal) =>
    stopWithError(`${name} exited with ${signal ?? `code ${code}`}`),
  );
  return waitForUrl(url + healthPath, child);
};

const printSummary = () => {
  console.log('\nTopset is running. Press Ctrl+C to stop.');
  for (const { name, url } of SERVICES) {
    console.log(`  ${name.padEnd(12)}${url}`);
  }
  console.log('\nTest logins');
  for (const [login, { email, password }] of Object.entries(LOGINS)) {
    console.log(`  ${login.padEnd(12)}${email.padEnd(32)} ${password}`);
  }
};

process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());
const readyStates = await Promise.all(SERVICES.map(startService));
if (readyStates.every(Boolean)) {
  printSummary();
}
