import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createCar} from './support/createCar';
import {getEditorClient} from './support/getEditorClient';
import {uploadPhoto} from './support/uploadPhoto';

test('check 11: Share in the gallery hands the full-size image to the share sheet', async () => {
  const url = await uploadPhoto(getEditorClient(), '/staff/media');
  const fullSizeImage = await (await fetch(apiBaseUrl + url)).arrayBuffer();
  const modelId = await createCar({photos: [{url, width: 1600, height: 1000}]});
  const {device} = await renderApp({
    api: {url: apiBaseUrl},
    path: `m/${modelId}`,
  });
  await userEvent.press(
    await screen.findByRole('button', {name: 'Photo 1 of 1'}),
  );
  await screen.findByRole('button', {name: 'Show photo 1'});

  await userEvent.press(screen.getByRole('button', {name: 'Share'}));

  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  const [sharedFile] = device.shareSheet.sharedFiles;
  expect(sharedFile.mimeType).toBe('image/jpeg');
  expect(sharedFile.bytes).toEqual(Buffer.from(fullSizeImage));
});
