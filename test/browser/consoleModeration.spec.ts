import {expect} from '@playwright/test';
import axios from 'axios';
import {createSession} from '../../dev/automation/createSession';
import {testPhoneNumbers} from '../../dev/automation/testPhoneNumbers';
import {createPendingListing} from '../acceptance/support/listingData';
import {test} from './support/consoleTest';
import {createEditorClient} from './support/createEditorClient';

const queueOptions = {phone: testPhoneNumbers.editor, path: '/moderation'};

async function fetchOldestPendingListing() {
  const client = await createEditorClient();
  const {data} = await client.get('/staff/listings?status=pending&limit=1');
  const [{id, year, brandName, modelName}] = data.items;
  return {id, title: `${year} ${brandName} ${modelName}`};
}

test('a pending listing goes live in the app when an editor presses A', async ({
  page,
  app,
  openConsole,
}) => {
  const {id, title} = await fetchOldestPendingListing();
  const guestResponse = await page.request.get(
    `${process.env.API_URL}/listings/${id}`,
  );
  expect(guestResponse.status()).toBe(404);
  const consolePage = await openConsole(queueOptions);
  await consolePage.getByRole('heading', {name: title}).waitFor();

  await consolePage.keyboard.press('a');

  await consolePage.getByText('Approved. The listing is live.').waitFor();
  await app.openPath(`/l/${id}`);
  await expect(
    page.getByText(title).filter({visible: true}).first(),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Contact seller'}),
  ).toBeVisible();
});

test('an editor maps a typed model name to the catalogue, from the keyboard alone', async ({
  openConsole,
}) => {
  const baseURL = process.env.API_URL;
  const {accessToken} = await createSession(baseURL, testPhoneNumbers.seller);
  const sellerClient = axios.create({
    baseURL,
    headers: {Authorization: `Bearer ${accessToken}`},
  });
  const {id} = await createPendingListing(sellerClient);
  const consolePage = await openConsole({
    phone: testPhoneNumbers.editor,
    path: `/listings/${id}/show`,
  });
  await consolePage.getByRole('button', {name: 'Map model'}).waitFor();

  await consolePage.keyboard.press('m');
  await expect(consolePage.getByRole('combobox')).toBeFocused();
  await consolePage.keyboard.type('swift');
  await expect(consolePage.getByRole('option')).toHaveText([
    'Maruti Suzuki Swift',
  ]);
  await consolePage.keyboard.press('ArrowDown');
  await consolePage.keyboard.press('Enter');
  await consolePage.keyboard.press('Enter');

  await expect(
    consolePage.getByRole('heading', {name: '2019 Maruti Suzuki Swift'}),
  ).toBeVisible();
});

test('an editor rejects a listing with a reason, from the keyboard alone', async ({
  openConsole,
}) => {
  const {id, title} = await fetchOldestPendingListing();
  const consolePage = await openConsole(queueOptions);
  await consolePage.getByRole('heading', {name: title}).waitFor();

  await consolePage.keyboard.press('r');
  await expect(
    consolePage.getByRole('menuitem', {name: 'The photos are unclear'}),
  ).toBeFocused();
  await consolePage.keyboard.press('ArrowDown');
  await consolePage.keyboard.press('Enter');
  await expect(
    consolePage.getByRole('textbox', {name: 'Reason'}),
  ).toBeFocused();
  await consolePage.keyboard.press('End');
  await consolePage.keyboard.type(' Thanks.');
  await consolePage.keyboard.press('Enter');

  await consolePage.getByText('Rejected. The seller can edit').waitFor();
  const client = await createEditorClient();
  expect((await client.get(`/staff/listings/${id}`)).data).toMatchObject({
    status: 'rejected',
    rejectionReason: 'Please use your own photos of this vehicle. Thanks.',
  });
});
