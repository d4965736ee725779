import {fireEvent, screen} from '@testing-library/react-native';
import {buildListingDetail} from '../../factories/listings';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const COMMENT_LABEL = 'Details (optional)';

async function closeSheetWithComment(comment: string) {
  const api = await startFakeApi({
    'GET /listings/swift-listing': buildListingDetail(),
  });
  const device = createSignedInDevice();
  await renderApp({api, device, path: 'l/swift-listing'});
  fireEvent.press(await screen.findByRole('button', {name: 'Report'}));
  fireEvent.changeText(await screen.findByLabelText(COMMENT_LABEL), comment);
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
}

test('closes at once without a comment', async () => {
  await closeSheetWithComment('');

  expect(screen.queryByLabelText(COMMENT_LABEL)).not.toBeOnTheScreen();
});

test('keeps the comment when the user keeps editing', async () => {
  await closeSheetWithComment('Asked for an advance');

  fireEvent.press(screen.getByRole('button', {name: 'Keep editing'}));

  expect(screen.getByDisplayValue('Asked for an advance')).toBeOnTheScreen();
});

test('closes when the user confirms the discard', async () => {
  await closeSheetWithComment('Asked for an advance');

  fireEvent.press(screen.getByRole('button', {name: 'Discard'}));

  expect(screen.queryByLabelText(COMMENT_LABEL)).not.toBeOnTheScreen();
});
