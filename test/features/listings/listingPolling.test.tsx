import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import * as listingLabels from '../../../src/features/listings/useListingLabels';
import {POLLING_INTERVAL_MS} from '../../../src/hooks/QueryState';
import {buildPage} from '../../factories/catalogue';
import {
  buildListingDetail,
  buildListingSummary,
} from '../../factories/listings';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const path = 'research?segment=usedCars';
const swift = buildListingSummary();
const alto = buildListingSummary({id: 'alto-listing', modelName: 'Alto'});
const baleno = buildListingSummary({
  id: 'baleno-listing',
  modelName: 'Baleno',
  postedAt: '2026-01-06T10:00:00.000Z',
});

// Fake timers that also follow real time, so that requests to the fake API complete.
beforeEach(() => {
  jest.useFakeTimers({advanceTimers: true, doNotFake: ['nextTick']});
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function advanceToNextPoll() {
  return act(() => jest.advanceTimersByTime(POLLING_INTERVAL_MS));
}

function waitForResponses() {
  return act(() => new Promise(resolve => setTimeout(resolve, 200)));
}

async function renderOnePage() {
  const api = await startFakeApi({'GET /listings': buildPage([swift, alto])});
  await renderApp({api, path});
  await screen.findByText('2019 Maruti Alto');
  return api;
}

async function renderTwoPages() {
  const liveListings = [swift, alto];
  const api = await startFakeApi({
    'GET /listings': ({query}) =>
      query.cursor
        ? buildPage(liveListings.slice(1))
        : buildPage(liveListings.slice(0, 1), 'next'),
    'GET /listings/statuses': () => ({items: liveListings}),
  });
  await renderApp({api, path});
  await screen.findByText('2019 Maruti Alto');
  await waitForResponses();
  return {api, liveListings};
}

test('a poll removes a sold listing from the first page', async () => {
  const api = await renderOnePage();
  api.routes['GET /listings'] = buildPage([swift]);

  await advanceToNextPoll();

  await waitFor(() => expect(screen.queryByText(/Alto/)).not.toBeOnTheScreen());
});

test('an unchanged poll re-renders no row', async () => {
  const api = await renderOnePage();
  const renderRow = jest.spyOn(listingLabels, 'useListingLabels');

  await advanceToNextPoll();
  await waitForResponses();

  expect(api.getRequests('GET /listings')).toHaveLength(2);
  expect(renderRow).not.toHaveBeenCalled();
});

test('a longer list drops a sold row without reloading its pages', async () => {
  const {api, liveListings} = await renderTwoPages();
  liveListings.pop();

  await advanceToNextPoll();

  await waitFor(() => expect(screen.queryByText(/Alto/)).not.toBeOnTheScreen());
  expect(
    api.getRequests('GET /listings').filter(({query}) => !query.limit),
  ).toHaveLength(2);
});

test('a longer list offers no new listings while there are none', async () => {
  await renderTwoPages();

  await advanceToNextPoll();
  await waitForResponses();

  expect(screen.queryByText('New listings')).not.toBeOnTheScreen();
});

test('a longer list shows a new listing only on request', async () => {
  const {liveListings} = await renderTwoPages();
  liveListings.unshift(baleno);
  await advanceToNextPoll();
  const button = await screen.findByRole('button', {name: 'New listings'});
  expect(screen.queryByText(/Baleno/)).not.toBeOnTheScreen();

  await userEvent.press(button);

  expect(await screen.findByText(/Baleno/)).toBeOnTheScreen();
});

test('an open listing is polled, and the list behind it is not', async () => {
  const api = await renderOnePage();
  const detailRoute = `GET /listings/${swift.id}`;
  api.routes[detailRoute] = buildListingDetail();
  await userEvent.press(screen.getByText('2019 Maruti Swift'));
  await screen.findByText('Contact seller');
  api.routes[detailRoute] = buildListingDetail({status: 'sold'});

  await advanceToNextPoll();

  expect(await screen.findByText('Sold')).toBeOnTheScreen();
  expect(api.getRequests('GET /listings')).toHaveLength(1);
});
