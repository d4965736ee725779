import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildModelSummary, buildPage} from '../../factories/catalogue';
import {
  buildListingDetail,
  buildListingSummary,
} from '../../factories/listings';
import {closeApp, renderApp} from '../../support/renderApp';
import {setWindowSize} from '../../support/setWindowSize';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const path = 'research?segment=usedCars';
const swift = buildListingSummary();

async function renderBrowser(routes = {}) {
  const api = await startFakeApi({
    'GET /listings': buildPage([swift]),
    ...routes,
  });
  const {device} = await renderApp({api, path});
  await screen.findAllByText('2019 Maruti Swift');
  const expectLastQuery = (query: object) =>
    waitFor(() =>
      expect(api.getRequests('GET /listings').at(-1)?.query).toEqual({
        vehicleType: 'car',
        sort: 'newest',
        ...query,
      }),
    );
  return {api, device, expectLastQuery};
}

async function chooseOption(chipName: string, optionName: string | RegExp) {
  await userEvent.press(screen.getByRole('button', {name: chipName}));
  await userEvent.press(await screen.findByRole('radio', {name: optionName}));
}

async function submitPriceRange(minimum: string, maximum: string) {
  await userEvent.press(screen.getByRole('button', {name: 'Price'}));
  await userEvent.paste(screen.getByLabelText('Minimum'), minimum);
  await userEvent.paste(screen.getByLabelText('Maximum'), maximum);
  await userEvent.press(screen.getByRole('button', {name: 'Show results'}));
}

test('shows the facts of a listing after one request', async () => {
  const {api} = await renderBrowser();

  expect(
    await screen.findByText('42,000 km · Petrol · Manual · 1st owner'),
  ).toBeOnTheScreen();
  expect(api.getRequests('GET /listings')).toHaveLength(1);
  expect(api.getRequests('GET /brands')).toHaveLength(0);
});

test.each([
  ['Newest', 'Lowest km', {sort: 'kmAsc'}],
  ['All India', /^Pune/, {city: 'pune'}],
  ['Price', '₹2 – 4 Lakh', {priceMin: '200000', priceMax: '400000'}],
  ['Km driven', 'Up to 50,000 km', {kmMax: '50000'}],
  ['Fuel', 'CNG', {fuel: 'cng'}],
  ['Transmission', 'Automatic', {transmission: 'automatic'}],
])('the %s chip applies %s', async (chipName, optionName, expectedQuery) => {
  const {expectLastQuery} = await renderBrowser();

  await chooseOption(chipName, optionName);

  await expectLastQuery(expectedQuery);
});

test('applies a typed price range', async () => {
  const {expectLastQuery} = await renderBrowser();

  await submitPriceRange('₹ 3,50,000', '500000');

  await expectLastQuery({priceMin: '350000', priceMax: '500000'});
});

test('explains a reversed price range and does not apply it', async () => {
  const {expectLastQuery} = await renderBrowser();

  await submitPriceRange('5,00,000', '300000');

  expect(screen.getByText('Must be at least 5,00,000')).toBeOnTheScreen();
  await expectLastQuery({});
});

test('applies a typed last year', async () => {
  const {expectLastQuery} = await renderBrowser();
  await userEvent.press(screen.getByRole('button', {name: 'Year'}));
  await userEvent.paste(screen.getByLabelText('To year'), '2015');

  await userEvent.press(screen.getByRole('button', {name: 'Show results'}));

  await expectLastQuery({yearMax: '2015'});
});

describe('brand and model', () => {
  const routes = {
    'GET /brands': buildPage([{id: 'hyundai', name: 'Hyundai'}]),
    'GET /models': ({query}) =>
      query.cursor
        ? buildPage([buildModelSummary({id: 'santro', name: 'Santro'})])
        : buildPage([buildModelSummary()], 'next'),
  };

  test("offers the brand's models from every page", async () => {
    const {expectLastQuery} = await renderBrowser(routes);
    await chooseOption('Brand', 'Hyundai');

    await chooseOption('Model', 'Santro');

    await expectLastQuery({brandId: 'hyundai', modelId: 'santro'});
  });

  test('clearing the brand clears the model', async () => {
    const {expectLastQuery} = await renderBrowser(routes);
    await chooseOption('Brand', 'Hyundai');
    await chooseOption('Model', 'Creta');

    await userEvent.press(screen.getByRole('button', {name: 'Clear Hyundai'}));

    await expectLastQuery({});
  });
});

test('an empty city offers all of India', async () => {
  await renderBrowser({
    'GET /listings': ({query}) => buildPage(query.city ? [] : [swift]),
  });
  await chooseOption('All India', /^Pune/);

  await userEvent.press(await screen.findByText('Search all of India'));

  expect(await screen.findByText('2019 Maruti Swift')).toBeOnTheScreen();
});

test('a link with a malformed model id offers all used cars', async () => {
  const refusal = createErrorResponse(422, 'VALIDATION_FAILED', {
    modelId: {errorCode: 'INVALID'},
  });
  const api = await startFakeApi({
    'GET /listings': ({query}) =>
      query.modelId ? refusal : buildPage([swift]),
  });
  await renderApp({api, path: 'used/car/maruti/malformed'});

  await userEvent.press(await screen.findByText('See all used cars'));

  expect(await screen.findByText('2019 Maruti Swift')).toBeOnTheScreen();
});

test('widening one list keeps the remembered city', async () => {
  const {api, device} = await renderBrowser();
  await chooseOption('All India', /^Pune/);
  await userEvent.press(screen.getByRole('button', {name: 'Clear Pune'}));
  await closeApp();

  await renderApp({api, device, path});

  expect(await screen.findByLabelText('Clear Pune')).toBeOnTheScreen();
});

test('a tablet opens the first listing beside the list', async () => {
  setWindowSize(1280, 800);

  await renderBrowser({[`GET /listings/${swift.id}`]: buildListingDetail()});

  expect(await screen.findByText('Contact seller')).toBeOnTheScreen();
  expect(screen.getByText('₹4.85 Lakh')).toBeOnTheScreen();
});
