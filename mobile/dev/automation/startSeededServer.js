import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { waitForUrl } from './waitForUrl.js';

const BACKEND_DIRECTORY = fileURLToPath(new URL('../../../backend', import.meta.url));

export const findFreePort = async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
};

/** Starts the dev server on `port` over a temporary seeded database, which `stop` drops. */
export const startSeededServer = async port => {
  const child = spawn('poetry', ['run', 'python', '-m', 'dev', '--temporary-database'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  process.once('exit', () => child.kill());
  const closeEvent = once(child, 'close');

  const url = `http://127.0.0.1:${port}`;
  if (!(await waitForUrl(`${url}/health`, child))) {
    throw new Error(`The dev server exited with code ${child.exitCode}:\n${errorOutput}`);
  }
  return {
    url,
    stop: async () => {
      child.kill();
      await closeEvent;
    },
  };
};
