import {expect, type Page} from '@playwright/test';
import {TEST_OTP_CODE} from '../../dev/automation/createSession';
import {test} from './support/test';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

/** Completes the open sign-in sheet as a new user. */
async function signUp(page: Page, phone: string) {
  await page.getByLabel('Your mobile number').fill(phone);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code', {exact: true}).fill(TEST_OTP_CODE);
  await page.getByLabel('Your name').fill('Meera Nair');
  await pressButton(page, 'Continue');
}

async function sendMessage(page: Page, text: string) {
  await page.getByLabel('Message', {exact: true}).fill(text);
  await pressButton(page, 'Send');
}

test('a guest contacts a seller through sign-in', async ({app, page}) => {
  const {items} = await app.fetchJson('/listings?vehicleType=car');
  await app.openPath(`/l/${items[0].id}`);
  await pressButton(page, 'Contact seller');
  await signUp(page, '98200 11001');

  await sendMessage(page, 'Can I see it on Sunday?');

  await expect(page.getByLabel('Chat options')).toBeVisible();
  await expect(page.getByText('Can I see it on Sunday?')).toBeVisible();
});

test('a guest enquires with a dealer through sign-in', async ({app, page}) => {
  await app.openPath('/dealers');
  await page.getByRole('radio', {name: /^Pune/}).click();
  await pressButton(page, 'Show list');
  await page.getByText('Gulmohar Motors').click();
  await pressButton(page, 'Enquire');
  await signUp(page, '98200 11002');

  await sendMessage(page, 'Do you have it in white?');

  await expect(page.getByLabel('Chat options')).toBeVisible();
  await expect(page.getByText('Do you have it in white?')).toBeVisible();
});

test('a guest books a test drive from a price quote', async ({app, page}) => {
  await app.openPath('/');
  await page.getByText('Creta', {exact: true}).click();
  await pressButton(page, 'Get price quote');
  await pressButton(page, 'Mumbai');
  await page.getByRole('dialog').getByLabel('Book test drive').click();
  await pressButton(page, 'Dealer');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await pressButton(page, 'Date');
  await pressButton(page, 'Select');
  await page.getByText('Morning').click();
  await page.getByLabel('Name', {exact: true}).fill('Ravi Menon');
  await page.getByLabel('Mobile number').fill('098200 11003');

  await pressButton(page, 'Request test drive');

  await pressButton(page, 'View my bookings');
  await expect(page.getByText('Requested', {exact: true})).toBeVisible();
});
