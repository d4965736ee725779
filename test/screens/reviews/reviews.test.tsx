import {screen, userEvent} from '@testing-library/react-native';
import {buildModelDetail, buildPage} from '../../factories/catalogue';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const text = 'Comfortable on long drives, and easy to park.';
const ownReview = {
  id: 'review',
  modelId: 'creta',
  stars: 4,
  text,
  displayName: 'Asha',
  isOwn: true,
  createdAt: '2027-01-01T00:00:00.000Z',
  brandName: 'Hyundai',
  modelName: 'Creta',
  coverUrl: null,
};

async function openForm(routes = {}) {
  const api = await startFakeApi({'GET /me/reviews': buildPage([]), ...routes});
  await renderApp({
    api,
    path: 'm/creta/write-review',
    device: createSignedInDevice(),
  });
  await screen.findByLabelText('Your experience');
  return api;
}

async function postReview(reviewText: string) {
  await userEvent.press(screen.getByRole('radio', {name: '4 stars'}));
  await userEvent.paste(screen.getByLabelText('Your experience'), reviewText);
  await userEvent.press(screen.getByRole('button', {name: 'Post review'}));
}

test('asks a guest to sign in before writing', async () => {
  const api = await startFakeApi({'GET /models/creta': buildModelDetail()});
  await renderApp({api, path: 'm/creta'});

  await userEvent.press(await screen.findByText('Write a review'));

  expect(await screen.findByLabelText('Your mobile number')).toBeOnTheScreen();
});

test('names the model that is being reviewed', async () => {
  await openForm({'GET /models/creta': buildModelDetail()});

  expect(await screen.findByText('Creta')).toBeOnTheScreen();
});

test('posts the stars and the text', async () => {
  const api = await openForm({'POST /models/creta/reviews': ownReview});

  await postReview(text);

  await screen.findByText('Thank you. Your review is live.');
  expect(api.getRequests('POST /models/creta/reviews')).toMatchObject([
    {body: {stars: 4, text}},
  ]);
});

test('refuses a text under 20 characters', async () => {
  await openForm();

  await postReview('Nice car');

  expect(
    await screen.findByText('Write at least 20 characters'),
  ).toBeOnTheScreen();
});

test('keeps the text when posting fails', async () => {
  await openForm({
    'POST /models/creta/reviews': createErrorResponse(
      503,
      'SERVICE_UNAVAILABLE',
    ),
  });

  await postReview(text);

  await screen.findByText(/unavailable for a moment/);
  expect(screen.getByLabelText('Your experience')).toHaveDisplayValue(text);
});

test('edits the existing review in place of writing a second', async () => {
  const api = await openForm({
    'GET /me/reviews': buildPage([ownReview]),
    'PATCH /reviews/review': ownReview,
  });
  await userEvent.press(screen.getByRole('radio', {name: '2 stars'}));

  await userEvent.press(screen.getByRole('button', {name: 'Save changes'}));

  await screen.findByText('Thank you. Your review is live.');
  expect(api.getRequests('PATCH /reviews/review')).toMatchObject([
    {body: {stars: 2, text}},
  ]);
});

test('removes a deleted review from My Reviews', async () => {
  const api = await startFakeApi({
    'GET /me/reviews': buildPage([ownReview]),
    'DELETE /reviews/review': {},
  });
  await renderApp({api, path: 'my-reviews', device: createSignedInDevice()});
  await userEvent.press(await screen.findByText('Delete'));
  api.routes['GET /me/reviews'] = buildPage([]);

  await userEvent.press(screen.getByRole('button', {name: 'Delete review'}));

  expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
});
