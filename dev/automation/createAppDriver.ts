import type {Page, Route} from '@playwright/test';
import {createSession} from './createSession';

/** An exact API path such as `/home`, or a pattern for the path. */
type PathMatcher = string | RegExp;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** The first load also waits for Vite to transform the app. */
const APP_LOAD_TIMEOUT_MS = 120_000;

/** Actions on the preview that screenshot scenes and browser journeys share. */
export function createAppDriver(page: Page, apiUrl: string) {
  async function interceptRequests(
    matcher: PathMatcher,
    handleRoute: (route: Route) => unknown,
  ): Promise<void> {
    await page.route(
      ({origin, pathname}) =>
        origin === apiUrl &&
        (typeof matcher === 'string'
          ? pathname === matcher
          : matcher.test(pathname)),
      handleRoute,
    );
  }

  /** Writes from an empty page on the preview's origin, without starting the app. */
  async function setStorageItems(items: Record<string, string>): Promise<void> {
    await page.route('/empty', route =>
      route.fulfill({contentType: 'text/html', body: ''}),
    );
    await page.goto('/empty');
    await page.evaluate(entries => {
      Object.assign(localStorage, entries);
    }, items);
  }

  return {
    /** Loads the preview at `path` and waits for its first render. */
    async openPath(path: string): Promise<void> {
      const options = {timeout: APP_LOAD_TIMEOUT_MS};
      await page.goto(path, options);
      await page.locator('#root > *').first().waitFor(options);
    },

    /** Stores a session for the next `openPath` to restore, and returns it. */
    async signIn(phone: string) {
      const session = await createSession(apiUrl, phone);
      const {user, ...tokens} = session;
      await setStorageItems({
        'secret:sessionTokens': JSON.stringify(tokens),
        ...serializeSlices({session: {user}}),
      });
      return session;
    },

    /** Stores the state of persisted slices, by name, for the next `openPath` to restore. */
    storeSlices: (slices: Record<string, object>) =>
      setStorageItems(serializeSlices(slices)),

    /** Reads from the API directly, for example to look up an id. */
    async fetchJson<Body>(path: string): Promise<Body> {
      const response = await page.request.get(apiUrl + path, {
        failOnStatusCode: true,
      });
      return response.json();
    },

    /** Forces the loading state: matching requests never complete. */
    stallRequests: (matcher: PathMatcher) =>
      interceptRequests(matcher, () => {}),

    /** Forces the error state. */
    failRequests: (matcher: PathMatcher) =>
      interceptRequests(matcher, route =>
        route.fulfill({
          status: 500,
          json: {errorCode: 'INTERNAL_ERROR', message: 'Forced failure.'},
        }),
      ),

    /** Forces any other state, such as an empty list. */
    stubResponse: (matcher: PathMatcher, json: unknown, status = 200) =>
      interceptRequests(matcher, route => route.fulfill({json, status})),

    /** Cuts off only the API: on a phone, code and bundled assets still load. */
    async goOffline(): Promise<void> {
      await interceptRequests(/.*/, route =>
        route.abort('internetdisconnected'),
      );
      await page.addInitScript(reportOffline);
      await page.evaluate(reportOffline);
    },

    /** Scrolls whatever is at the centre of the viewport. */
    async scrollDown(distance: number): Promise<void> {
      const {width, height} = page.viewportSize()!;
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },
  };
}

/** redux-persist gives each slice a key, and serializes each of its fields separately. */
function serializeSlices(
  slices: Record<string, object>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(slices).map(([name, state]) => {
      const fields = Object.entries(state).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]);
      return [`persist:${name}`, JSON.stringify(Object.fromEntries(fields))];
    }),
  );
}

/** Runs in the page. */
function reportOffline(): void {
  Object.defineProperty(navigator, 'onLine', {value: false});
  window.dispatchEvent(new Event('offline'));
}
