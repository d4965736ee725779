import {test as baseTest, expect} from '@playwright/test';
import {collectPageErrors} from '../../../dev/automation/collectPageErrors';
import {
  createAppDriver,
  type AppDriver,
} from '../../../dev/automation/createAppDriver';

/** Adds the `app` fixture, which also fails a journey on any page error. */
export const test = baseTest.extend<{app: AppDriver}>({
  app: async ({page}, runTest) => {
    const pageErrors = collectPageErrors(page);
    await runTest(createAppDriver(page, process.env.API_URL));
    expect(pageErrors).toEqual([]);
  },
});
