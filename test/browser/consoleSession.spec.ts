import {expect, type Page} from '@playwright/test';
import {createRandomPhone} from '../../dev/automation/createRandomPhone';
import {testPhoneNumbers} from '../../dev/automation/testPhoneNumbers';
import {signInWithCode} from './support/consoleActions';
import {test} from './support/consoleTest';

async function reloadWithTokens(page: Page, tokens: object) {
  await page.getByRole('heading', {name: 'Dashboard'}).waitFor();
  await page.evaluate(values => {
    const key = 'pahiya.console.session';
    const session = JSON.parse(localStorage.getItem(key));
    localStorage.setItem(key, JSON.stringify({...session, ...values}));
  }, tokens);
  await page.reload();
}

test('a user who is neither editor nor dealer is told so', async ({
  openConsole,
}) => {
  const consolePage = await openConsole({});

  await signInWithCode(consolePage, createRandomPhone());

  await expect(
    consolePage.getByText('This number has no access'),
  ).toBeVisible();
});

test('a refused access token is refreshed without a new sign-in', async ({
  openConsole,
}) => {
  const consolePage = await openConsole({phone: testPhoneNumbers.editor});

  await reloadWithTokens(consolePage, {accessToken: 'expired'});

  await expect(consolePage.getByText('Listings to review')).toBeVisible();
});

test('a refused refresh token leads to the sign-in page', async ({
  openConsole,
}) => {
  const consolePage = await openConsole({phone: testPhoneNumbers.editor});

  await reloadWithTokens(consolePage, {
    accessToken: 'expired',
    refreshToken: 'revoked',
  });

  await expect(consolePage.getByLabel('Mobile number')).toBeVisible();
});

test('the console’s script is compressed and cached for a year', async ({
  openConsole,
}) => {
  const consolePage = await openConsole({});
  const scriptPath = await consolePage.locator('script').getAttribute('src');

  const response = await consolePage.request.get(
    process.env.API_URL + scriptPath,
  );

  expect(response.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
  });
});
