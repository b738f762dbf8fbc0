import { setTimeout } from 'node:timers/promises';

const IDLE_DURATION_MS = 300;
const IDLE_TIMEOUT_MS = 20_000;
const RENDER_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 25;

/**
 * Controls the API traffic of `page`. A `pattern` is a path prefix such as '/logs', or a RegExp
 * that is tested against the path and query.
 */
export const createNetworkTools = (page, serverUrl) => {
  const pendingRequests = new Set();
  let lastActivityTime = 0;

  const settleRequest = request => {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  };
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', settleRequest);
  page.on('requestfailed', settleRequest);

  const interceptRequests = (pattern, handleRoute) => {
    const matchesPath = path =>
      pattern instanceof RegExp ? pattern.test(path) : path.startsWith(pattern);
    return page.route(
      url => url.origin === serverUrl && matchesPath(url.pathname + url.search),
      handleRoute,
    );
  };

  const rejectRequests = (pattern, status, code) =>
    interceptRequests(pattern, route =>
      route.fulfill({ status, json: { code, message: code, fieldErrors: [] } }),
    );

  return {
    answerRequests: (pattern, json) => interceptRequests(pattern, route => route.fulfill({ json })),
    stallRequests: pattern => interceptRequests(pattern, route => settleRequest(route.request())),
    failRequests: pattern => rejectRequests(pattern, 503, 'service_unavailable'),
    denyRequests: pattern => rejectRequests(pattern, 403, 'access_denied'),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /** Waits until no request, stalled ones excepted, has been pending for IDLE_DURATION_MS. */
    waitForIdle: async () => {
      const startTime = Date.now();
      lastActivityTime = startTime;
      while (pendingRequests.size > 0 || Date.now() - lastActivityTime < IDLE_DURATION_MS) {
        if (Date.now() - startTime > IDLE_TIMEOUT_MS) {
          const urls = [...pendingRequests].map(request => request.url());
          throw new Error(`Requests are pending after ${IDLE_TIMEOUT_MS} ms: ${urls.join(', ')}`);
        }
        await setTimeout(POLL_INTERVAL_MS);
        // A page that is still rendering may not have sent its requests yet.
        await page.evaluate(
          timeout => new Promise(resolve => requestIdleCallback(() => resolve(), { timeout })),
          RENDER_TIMEOUT_MS,
        );
      }
    },
  };
};
