import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {buildModelDetail} from '../../factories/catalogue';
import {
  buildLibraryEntry,
  listLibraryDirectories,
  storeLibrary,
} from '../../factories/library';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const PATH = 'm/creta/brochure';
const PDF = Buffer.from('%PDF-1.7 Creta');

const sendPdf = async () => new Response(PDF);

async function openBrochure({
  fetchFile = sendPdf,
  model = buildModelDetail(),
  device = createFakeDevice(),
} = {}) {
  device.fileSystem.setFetch(fetchFile);
  const api = await startFakeApi({'GET /models/creta': model});
  await renderApp({api, path: PATH, device});
  return {api, device};
}

async function expectViewerToReceivePdf(device) {
  fireEvent(await screen.findByTestId('web-view'), 'load');
  await waitFor(() =>
    expect(device.WebView.postedMessages).toEqual([PDF.toString('base64')]),
  );
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('downloads the brochure and passes it to the viewer', async () => {
  const {device} = await openBrochure();

  await expectViewerToReceivePdf(device);
});

test('opens again with no connection after a restart', async () => {
  const {api, device} = await openBrochure();
  await screen.findByTestId('web-view');
  await closeApp();
  api.setReachable(false);
  device.fileSystem.setFetch(fetch);

  await renderApp({api, path: PATH, device});

  await expectViewerToReceivePdf(device);
});

test('leaves no file after Cancel', async () => {
  const {device} = await openBrochure({
    fetchFile: (_url, {signal}) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  });

  await pressButton('Cancel');

  expect(screen.getByText('Download cancelled')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listLibraryDirectories(device)).toEqual([]),
  );
});

test('recovers from a failed download with Retry', async () => {
  const {device} = await openBrochure({
    fetchFile: async () => new Response('', {status: 503}),
  });
  await screen.findByText("Couldn't download the brochure");
  device.fileSystem.setFetch(sendPdf);

  await pressButton('Retry');

  await expectViewerToReceivePdf(device);
});

test('replaces a saved brochure when the model has a new one', async () => {
  const device = createFakeDevice();
  const entry = buildLibraryEntry({
    type: 'brochure',
    id: 'creta',
    revision: '/media/brochures/old.pdf',
  });
  await storeLibrary(device, [entry]);

  await openBrochure({device});

  await screen.findByText('Hyundai Creta');
  await expectViewerToReceivePdf(device);
});

test('shares the PDF under the name of the model', async () => {
  const {device} = await openBrochure();

  await pressButton('Share brochure');

  expect(device.shareSheet.sharedFiles).toMatchObject([
    {
      path: '/caches/shared-brochures/Hyundai-Creta-brochure.pdf',
      mimeType: 'application/pdf',
      bytes: PDF,
    },
  ]);
});

test('reports a PDF that the viewer cannot read', async () => {
  await openBrochure();

  fireEvent(await screen.findByTestId('web-view'), 'message', 'failed');

  expect(screen.getByText("Couldn't show the brochure")).toBeOnTheScreen();
});

test('says so when the model has no brochure', async () => {
  await openBrochure({model: buildModelDetail({brochureUrl: null})});

  expect(await screen.findByText('No brochure yet')).toBeOnTheScreen();
});
