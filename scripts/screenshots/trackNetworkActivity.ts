import {setTimeout as sleep} from 'node:timers/promises';
import type {Page, Request} from '@playwright/test';

/** Also long enough for a sheet or screen transition to finish. */
const IDLE_DURATION_MS = 700;
/** A stalled request never finishes. */
const IDLE_TIMEOUT_MS = 4_000;
const POLL_INTERVAL_MS = 50;

/** Playwright's `networkidle` covers only a page load, not later requests. */
export function trackNetworkActivity(page: Page) {
  const pendingRequests = new Set<Request>();
  page.on('request', request => {
    if (new URL(request.url()).pathname !== '/events') {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  return {
    async waitUntilIdle(): Promise<void> {
      const deadline = Date.now() + IDLE_TIMEOUT_MS;
      let idleSince = Date.now();
      while (Date.now() < Math.min(deadline, idleSince + IDLE_DURATION_MS)) {
        await sleep(POLL_INTERVAL_MS);
        if (pendingRequests.size > 0) {
          idleSince = Date.now();
        }
      }
    },
  };
}
