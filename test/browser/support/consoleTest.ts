import {expect, type BrowserContext, type Page} from '@playwright/test';
import {collectPageErrors} from '../../../dev/automation/collectPageErrors';
import {createSession} from '../../../dev/automation/createSession';
import {test as appTest} from './test';

interface ConsoleOptions {
  /** Starts signed in with this number. */
  phone?: string;
  path?: string;
  apiUrl?: string;
  viewport?: {width: number; height: number};
}

/** The dev server builds the console on the first request. */
const BUILD_TIMEOUT_MS = 120_000;

/** Adds `openConsole`, which opens the console in a window beside the app's. */
export const test = appTest.extend<{
  openConsole(options: ConsoleOptions): Promise<Page>;
}>({
  openConsole: async ({browser}, runTest) => {
    const contexts: BrowserContext[] = [];
    const errorLists: string[][] = [];
    await runTest(
      async ({
        phone,
        path = '/',
        apiUrl = process.env.API_URL,
        viewport = {width: 1280, height: 800},
      }) => {
        const session = phone ? await createSession(apiUrl, phone) : null;
        const localStorage = [
          {name: 'pahiya.console.session', value: JSON.stringify(session)},
        ];
        const context = await browser.newContext({
          viewport,
          storageState: {
            cookies: [],
            origins: [{origin: apiUrl, localStorage}],
          },
        });
        contexts.push(context);
        const page = await context.newPage();
        errorLists.push(collectPageErrors(page));
        await page.goto(`${apiUrl}/console#${path}`, {
          timeout: BUILD_TIMEOUT_MS,
        });
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(errorLists.flat()).toEqual([]);
  },
});
