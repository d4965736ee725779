import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {buildArticleDetail} from '../../factories/articles';
import {buildModelDetail, buildModelSummary} from '../../factories/catalogue';
import {buildLibraryEntry, storeLibrary} from '../../factories/library';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

async function openArticle(values = {}, device = createFakeDevice()) {
  const api = await startFakeApi({
    'GET /articles/fog': buildArticleDetail(values),
    'GET /models/creta': buildModelDetail(),
  });
  await renderApp({api, path: 'a/fog', device});
  return {device, webView: await screen.findByTestId('web-view')};
}

test('shows the body and the reading time with JavaScript off', async () => {
  const {webView} = await openArticle();

  expect(webView.props.source.html).toContain('<p>Use low beams.</p>');
  expect(webView.props.source.html).toContain('5 Jan 2026 · 4 min read');
  expect(webView).not.toHaveProp('isJavaScriptEnabled');
});

test('embeds a Devanagari font in the page', async () => {
  const {webView} = await openArticle();

  expect(webView.props.source.html).toMatch(
    /unicode-range: U\+0900-097F[^}]+url\(data:font\/woff2;base64,\w+/,
  );
});

test('shows the body in the system font when the fonts cannot be read', async () => {
  const device = createFakeDevice();
  device.bundledAssets.readBase64 = () => Promise.reject(new Error('EIO'));

  const {webView} = await openArticle({}, device);

  expect(webView.props.source.html).toContain('<p>Use low beams.</p>');
});

test('keeps markup in a title or a model name as text', async () => {
  const {webView} = await openArticle({
    title: '<marquee>Fog',
    relatedModels: [
      buildModelSummary({name: '<marquee>', brandName: '<marquee>'}),
    ],
  });

  expect(webView.props.source.html).not.toContain('<marquee>');
  expect(webView.props.source.html).toContain('&#60;marquee&#62;Fog');
});

test('opens Model Detail from a related model', async () => {
  const {webView} = await openArticle();
  const [, url] = webView.props.source.html.match(/"model" href="([^"]+)"/);

  fireEvent(webView, 'linkPress', url);

  expect(await screen.findByText(/^Roomy, refined/)).toBeOnTheScreen();
});

test('opens a web link outside the app', async () => {
  const {device, webView} = await openArticle();

  fireEvent(webView, 'linkPress', 'https://example.com/rules');

  expect(device.appLinks.openedUrls).toEqual(['https://example.com/rules']);
});

test('refuses a link to a local file', async () => {
  const {device, webView} = await openArticle();

  fireEvent(webView, 'linkPress', 'file:///documents/other.html');

  expect(await screen.findByText("Couldn't open this link.")).toBeOnTheScreen();
  expect(device.appLinks.openedUrls).toEqual([]);
});

test('shares the public link with the title', async () => {
  const {device} = await openArticle();

  await userEvent.press(screen.getByRole('button', {name: 'Share story'}));

  expect(device.shareSheet.sharedLinks).toEqual([
    {url: 'https://pahiya.test/a/fog', message: 'Driving in winter fog'},
  ]);
});

test('does not reload the page when it is saved during reading', async () => {
  const {device, webView} = await openArticle();
  const {source} = webView.props;
  device.fileSystem.setFetch(async () => new Response('image'));

  await userEvent.press(screen.getByRole('button', {name: 'Save for offline'}));

  await screen.findByText('Saved to your Offline Library');
  expect(screen.getByTestId('web-view')).toHaveProp('source', source);
});

test('shows a correction in place of an older saved copy', async () => {
  const device = createFakeDevice();
  await storeLibrary(device, [buildLibraryEntry({id: 'fog'})]);

  await openArticle(
    {bodyHtml: 'Corrected', updatedAt: '2026-02-01T00:00:00.000Z'},
    device,
  );

  await waitFor(() =>
    expect(screen.getByTestId('web-view').props.source.html).toContain(
      'Corrected',
    ),
  );
});

test('reloads the page with Retry after the web view fails', async () => {
  const {webView} = await openArticle();
  fireEvent(webView, 'error');

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('says that a removed article was not found', async () => {
  await renderApp({api: await startFakeApi(), path: 'a/removed'});

  expect(await screen.findByText('Story not found')).toBeOnTheScreen();
});
