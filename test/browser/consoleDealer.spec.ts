import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import axios from 'axios';
import {addDays, format} from 'date-fns';
import {createRandomPhone} from '../../dev/automation/createRandomPhone';
import {createSession} from '../../dev/automation/createSession';
import {test} from './support/consoleTest';
import {createEditorClient} from './support/createEditorClient';

const viewport = {width: 390, height: 844};

/** A verified dealer with a login of its own, and a variant that it sells. */
async function createDealer() {
  const client = await createEditorClient();
  const {data: modelPage} = await client.get(
    '/staff/models?status=launched&vehicleType=car',
  );
  const [model] = modelPage.items;
  const {data: variantPage} = await client.get(
    `/staff/variants?modelId=${model.id}`,
  );
  const loginPhone = createRandomPhone();
  const {data: dealer} = await client.post('/staff/dealers', {
    name: `Kaveri Motors ${randomUUID().slice(0, 8)}`,
    brandIds: [model.brandId],
    vehicleType: 'car',
    lat: 12.3,
    lng: 76.6,
    addressText: '12 Hunsur Road',
    city: 'mysuru',
    phone: loginPhone,
    loginPhone,
    hours: '10 am to 7 pm',
    verified: true,
  });
  return {dealerId: dealer.id, variantId: variantPage.items[0].id, loginPhone};
}

/** Books as Kiran Rao at a new dealer. */
async function createBooking(customerPhone = createRandomPhone()) {
  const {dealerId, variantId, loginPhone} = await createDealer();
  await axios.post(`${process.env.API_URL}/bookings`, {
    id: randomUUID(),
    dealerId,
    variantId,
    date: format(addDays(new Date(), 3), 'yyyy-MM-dd'),
    slot: 'morning',
    name: 'Kiran Rao',
    phone: customerPhone,
  });
  return {loginPhone};
}

test('a booking shows as confirmed in the app once its dealer confirms it on a phone', async ({
  page,
  app,
  openConsole,
}) => {
  const customerPhone = createRandomPhone();
  const {loginPhone} = await createBooking(customerPhone);
  await app.signIn(customerPhone);
  await app.openPath('/my-bookings');
  await page.getByText('Requested', {exact: true}).waitFor();
  const consolePage = await openConsole({phone: loginPhone, viewport});
  const bookingCard = consolePage.getByRole('article', {name: 'Kiran Rao'});

  await bookingCard.getByRole('button', {name: 'Confirm'}).click();

  await expect(bookingCard.getByText('Confirmed')).toBeVisible();
  await expect(page.getByText('Confirmed', {exact: true})).toBeVisible();
});

for (const {action, confirmation, result} of [
  {action: 'Cancel', confirmation: 'Cancel test drive', result: 'cancelled'},
  {
    action: 'Mark completed',
    confirmation: 'Mark completed',
    result: 'completed',
  },
]) {
  test(`a dealer is told that a booking is ${result}`, async ({
    openConsole,
  }) => {
    const {loginPhone} = await createBooking();
    const consolePage = await openConsole({phone: loginPhone, viewport});
    await consolePage.getByRole('button', {name: 'Confirm'}).click();
    await consolePage.getByText('Confirmed', {exact: true}).waitFor();

    await consolePage.getByRole('button', {name: action}).click();
    await consolePage
      .getByRole('dialog')
      .getByRole('button', {name: confirmation})
      .click();

    await expect(consolePage.getByRole('alert')).toHaveText(
      `Kiran Rao’s test drive is ${result}.`,
    );
  });
}

test('a dealer reads an enquiry as plain text and replies', async ({
  openConsole,
}) => {
  const {dealerId, loginPhone} = await createDealer();
  const baseURL = process.env.API_URL;
  const {accessToken} = await createSession(baseURL, createRandomPhone());
  const buyerClient = axios.create({
    baseURL,
    headers: {Authorization: `Bearer ${accessToken}`},
  });
  const message = 'Is the <b>red</b> one in stock?';
  const {data: enquiry} = await buyerClient.post('/enquiries', {
    dealerId,
    messageId: randomUUID(),
    message,
  });
  const consolePage = await openConsole({
    phone: loginPhone,
    path: '/enquiries',
    viewport,
  });

  await consolePage.getByRole('link', {name: message}).click();
  await consolePage.getByLabel('Your reply').fill('Yes, come and see it.');
  await consolePage.getByRole('button', {name: 'Send'}).click();

  await consolePage
    .getByRole('log')
    .getByText('Yes, come and see it.')
    .waitFor();
  const {data} = await buyerClient.get(`/enquiries/${enquiry.id}/messages`);
  expect(data.items).toContainEqual(
    expect.objectContaining({
      senderSide: 'seller',
      message: 'Yes, come and see it.',
    }),
  );
});
