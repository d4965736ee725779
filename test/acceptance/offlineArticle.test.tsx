import {act, fireEvent, screen} from '@testing-library/react-native';
import {readSavedPage} from '../support/readSavedPage';
import {renderApp} from '../support/renderApp';
import {startFakeApi} from '../support/startFakeApi';
import {apiBaseUrl} from './support/apiBaseUrl';
import {getEditorClient} from './support/getEditorClient';
import {uploadPhoto} from './support/uploadPhoto';

const TITLE = 'Riding to Leh in June';

async function publishArticle() {
  const editor = getEditorClient();
  const imageUrl = await uploadPhoto(editor, '/staff/media');
  await editor.post('/staff/articles', {
    kind: 'news',
    title: TITLE,
    bodyHtml: `<p>Carry spare fuel.</p><img src="${imageUrl}">`,
    heroUrl: await uploadPhoto(editor, '/staff/media'),
    modelIds: [],
    publishedAt: new Date().toISOString(),
  });
}

test('check 5: a saved article opens with its images in airplane mode', async () => {
  await publishArticle();
  const api = await startFakeApi({}, apiBaseUrl);
  const {device} = await renderApp({api, path: 'news'});
  await screen.findByText(TITLE);
  fireEvent.press(screen.getAllByLabelText('Save for offline')[0]);
  await screen.findByText('Saved to your Offline Library');

  api.setReachable(false);
  act(() => device.networkStatus.setConnected(false));

  expect(await screen.findByText('Offline')).toBeVisible();
  fireEvent.press(screen.getByRole('button', {name: 'Offline Library'}));
  fireEvent.press(await screen.findByText(/^Story · \d+ KB$/));
  const {html, images} = await readSavedPage(device);
  expect(html).toContain('Carry spare fuel.');
  expect(images).toHaveLength(2);
  for (const image of images) {
    expect(image.toString('hex', 0, 2)).toBe('ffd8');
  }
});
