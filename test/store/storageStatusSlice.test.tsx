import {screen} from '@testing-library/react-native';
import {renderPhotosStep} from '../screens/sell/renderSell';
import {addPhotos} from '../support/sellForm';

// redux-persist logs each failed write outside a release build.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['warns the user', /^Couldn't save on this phone/],
  ['marks the draft as unsaved', "Draft couldn't be saved on this phone"],
])('a failed storage write %s', async (_behaviour, expectedText) => {
  const {device} = await renderPhotosStep();
  device.keyValueStorage.setWritesFailing(true);

  await addPhotos();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
