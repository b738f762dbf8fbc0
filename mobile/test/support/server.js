import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import axios from 'axios';

import { createFakeClock } from '../fakes/createFakeClock';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
// Tests start from this time, so that none depends on the real date or runs across midnight.
const START_TIME = '2026-06-10T09:00:00Z';

const startServerProcess = async () => {
  const child = spawn('poetry', ['run', 'python', '-m', 'test.app_server'], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const readyLine = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).once('line', resolve);
    exitEvent.then(
      ([code]) => reject(new Error(`test.app_server exited with code ${code}`)),
      reject,
    );
  });
  return {
    url: JSON.parse(readyLine).url,
    stop: async () => {
      child.stdin.end();
      await exitEvent;
    },
  };
};

/** An axios instance that resolves to the response body and rejects with `{status, body}`. */
const createHttpClient = (baseURL, headers) => {
  const client = axios.create({ baseURL, headers });
  client.interceptors.response.use(
    response => response.data,
    ({ config, message, response }) => {
      const error = new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
      throw Object.assign(error, { status: response?.status, body: response?.data });
    },
  );
  return client;
};

/** Runs the real server over a temporary database for the tests of the calling file. */
export const setUpServer = () => {
  const clock = createFakeClock();
  const defaultClock = createFakeClock();
  defaultClock.setTime(START_TIME);
  let serverProcess;

  const server = {
    get url() {
      return serverProcess.url;
    },

    /** An unauthenticated client, for public routes and the `/_test` control routes. */
    get client() {
      return createHttpClient(server.url);
    },

    /** Resolves to `{id, name, email, password}`. */
    createUser: fields => server.client.post('/_test/users', { role: 'member', ...fields }),

    /** Signs in over HTTP. The client's access token expires if the time then moves forward. */
    createApiClient: async ({ email, password }) => {
      const { accessToken } = await server.client.post('/auth/login', { email, password });
      return createHttpClient(server.url, { Authorization: `Bearer ${accessToken}` });
    },

    createStaffClient: async () =>
      server.createApiClient(await server.createUser({ role: 'staff' })),

    /** Runs every background job once, at the server's time. */
    runJobs: () => server.client.post('/_test/jobs'),

    getTime: clock.getTime,

    /** Sets the time of the server and its devices until the test ends. */
    setTime: async time => {
      await server.client.put('/_test/clock', { now: new Date(time).toISOString() });
      clock.setTime(time);
    },
  };

  beforeAll(async () => {
    // Responses from a real server arrive at times that no act() scope can cover, so React
    // schedules its own updates here, as it does on a phone.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    serverProcess = await startServerProcess();
  });
  beforeEach(() => server.setTime(defaultClock.getTime()));
  afterAll(() => serverProcess?.stop());

  return server;
};
