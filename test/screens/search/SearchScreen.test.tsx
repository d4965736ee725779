import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {
  buildArticleDetail,
  buildArticleSummary,
} from '../../factories/articles';
import {buildModelSummary} from '../../factories/catalogue';
import {
  buildListingDetail,
  buildListingSummary,
} from '../../factories/listings';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {closeApp, renderApp} from '../../support/renderApp';
import {setWindowSize} from '../../support/setWindowSize';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const results = {
  models: [buildModelSummary({id: 'swift', name: 'Swift'})],
  listings: [buildListingSummary()],
  articles: [buildArticleSummary()],
};

async function openSearch(
  searchResponse: unknown = results,
  device = createFakeDevice(),
) {
  const api = await startFakeApi({
    'GET /home': {
      featuredArticles: [],
      trendingModels: [buildModelSummary()],
      upcomingModels: [],
      latestArticles: [],
    },
    'GET /search': searchResponse,
    'GET /articles/fog': buildArticleDetail(),
    'GET /listings/swift-listing': buildListingDetail(),
  });
  await renderApp({api, device, path: 'search'});
  return api;
}

function enterText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

test('suggests trending models until two characters are typed', async () => {
  const api = await openSearch();

  enterText(' s ');

  expect(await screen.findByText('Creta')).toBeOnTheScreen();
  expect(api.getRequests('GET /search')).toEqual([]);
});

test('sends one request for a burst of keystrokes', async () => {
  const api = await openSearch();

  ['sw', 'swi', 'swif', 'swift '].forEach(enterText);

  await screen.findByText('Swift');
  expect(api.getRequests('GET /search')).toMatchObject([{query: {q: 'swift'}}]);
});

test('shows a heading only for each type that has results', async () => {
  await openSearch({...results, articles: []});

  enterText('swift');

  expect(
    await screen.findByRole('heading', {name: 'Models'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {name: 'Used vehicles'}),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('heading', {name: 'News'})).not.toBeOnTheScreen();
});

test('opens an article from the results', async () => {
  await openSearch();
  enterText('fog');

  await userEvent.press(await screen.findByText('Driving in winter fog'));

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

test('opens a listing beside the results on a tablet', async () => {
  setWindowSize(1280, 800);
  await openSearch();
  enterText('swift');

  await userEvent.press(await screen.findByText('2019 Maruti Swift'));

  expect(await screen.findByText('Serviced on schedule.')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('repeats a submitted search from the recent searches', async () => {
  await openSearch();
  enterText('maruti');
  await screen.findByText('Swift');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  enterText('');

  await userEvent.press(screen.getByRole('button', {name: 'maruti'}));

  expect(await screen.findByText('Swift')).toBeOnTheScreen();
});

test('shows the results of a recent search while offline', async () => {
  const device = createFakeDevice();
  const api = await openSearch(results, device);
  enterText('maruti');
  await screen.findByText('Swift');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await closeApp();
  api.setReachable(false);
  await renderApp({api, device, path: 'search'});

  await userEvent.press(await screen.findByRole('button', {name: 'maruti'}));

  expect(await screen.findByText('Swift')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('leads from "No results" to feedback that quotes the search', async () => {
  await openSearch({models: [], listings: [], articles: []});
  enterText('qzxw');

  await userEvent.press(
    await screen.findByRole('button', {name: 'Send feedback'}),
  );

  expect(await screen.findByLabelText('Your feedback')).toHaveDisplayValue(
    /I searched for "qzxw"/,
  );
});

test('shows an error, not "No results", when the search fails', async () => {
  await openSearch(createErrorResponse(503, 'SERVICE_UNAVAILABLE'));

  enterText('swift');

  expect(await screen.findByText("Couldn't search")).toBeOnTheScreen();
});
