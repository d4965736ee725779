import {act, screen} from '@testing-library/react-native';
import {buildListingDetail} from '../../factories/listings';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {addPhotos, pressButton} from '../../support/sellForm';
import {createErrorResponse} from '../../support/startFakeApi';
import {DRAFT_ID, renderPhotosStep} from './renderSell';

const pendingListing = buildListingDetail({status: 'pending'});

function createFieldResponse(field: string, errorCode: string) {
  return createErrorResponse(422, 'VALIDATION_FAILED', {
    [field]: {errorCode, message: errorCode},
  });
}

test("uploads none of a guest's photos before the sign-in", async () => {
  const {api} = await renderPhotosStep({device: createFakeDevice()});
  await addPhotos();

  await pressButton('Publish');

  expect(await screen.findByLabelText('Your mobile number')).toBeVisible();
  expect(api.getRequests('POST /media')).toHaveLength(0);
});

test('repeats a failed Publish with the same id and no second upload', async () => {
  const responses = [
    createErrorResponse(500, 'INTERNAL_ERROR'),
    pendingListing,
  ];
  const {api} = await renderPhotosStep({
    routes: {'POST /listings': () => responses.shift()},
  });
  await addPhotos();
  await pressButton('Publish');
  await screen.findByText(/Something went wrong/);

  await pressButton('Publish');

  await screen.findByText('Sent for review');
  const ids = api.getRequests('POST /listings').map(({body}) => body.id);
  expect(ids).toEqual([DRAFT_ID, DRAFT_ID]);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test('updates the listing that a request with a lost response created', async () => {
  const {api} = await renderPhotosStep({
    routes: {
      'POST /listings': createErrorResponse(409, 'ID_CONFLICT'),
      [`PATCH /listings/${DRAFT_ID}`]: pendingListing,
    },
  });
  await addPhotos();

  await pressButton('Publish');

  await screen.findByText('Sent for review');
  const [update] = api.getRequests(`PATCH /listings/${DRAFT_ID}`);
  expect(update.body).toMatchObject({modelId: 'creta', price: 485_000});
});

test('uploads the local copies again when the server has deleted them', async () => {
  const responses = [
    createFieldResponse('photoUrls', 'NOT_FOUND'),
    pendingListing,
  ];
  const {api} = await renderPhotosStep({
    routes: {'POST /listings': () => responses.shift()},
  });
  await addPhotos();

  await pressButton('Publish');

  await screen.findByText('Sent for review');
  expect(api.getRequests('POST /listings')[1].body.photoUrls).toEqual([
    '/media/listings/2.jpg',
  ]);
});

test.each([
  ['year', 'TOO_LARGE', 'Year must be 1980–current', /Step 1/],
  ['modelId', 'NOT_FOUND', /couldn't accept this/, /Step 1/],
  ['description', 'TOO_LARGE', 'Make the description shorter', /Step 2/],
])(
  'shows a 422 for %s on the step of that field',
  async (field, errorCode, expectedMessage, expectedStep) => {
    await renderPhotosStep({
      routes: {'POST /listings': createFieldResponse(field, errorCode)},
    });
    await addPhotos();

    await pressButton('Publish');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByText(expectedStep)).toBeVisible();
  },
);

test('shows the Offline banner without a connection', async () => {
  const {device} = await renderPhotosStep();

  act(() => device.networkStatus.setConnected(false));

  expect(screen.getByText('Offline')).toBeVisible();
});

test('disables Publish offline and says why', async () => {
  const {device} = await renderPhotosStep();

  act(() => device.networkStatus.setConnected(false));

  expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
  expect(screen.getByText(/Your draft is safe/)).toBeVisible();
});
