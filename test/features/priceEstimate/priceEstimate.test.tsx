import {screen, waitFor} from '@testing-library/react-native';
import {buildPage} from '../../factories/catalogue';
import {buildFormValues} from '../../factories/listingForm';
import {
  buildListingDetail,
  buildListingSummary,
} from '../../factories/listings';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {DRAFT_ID, startSellApi} from '../../screens/sell/renderSell';
import {renderApp} from '../../support/renderApp';
import {pressButton, typeText} from '../../support/sellForm';
import {setWindowSize} from '../../support/setWindowSize';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const priceEstimate = {
  estimatedPrice: 520_000,
  lowerBound: 460_000,
  upperBound: 590_000,
  comparableCount: 24,
};
const RANGE_TEXT = 'Similar cars ask ₹4.60 – 5.90 Lakh';

describe('Listing Detail', () => {
  async function renderListing(values = {}) {
    const api = await startFakeApi({
      'GET /listings/swift-listing': buildListingDetail(values),
    });
    await renderApp({api, path: 'l/swift-listing'});
    await screen.findByText('₹4,85,000');
  }

  test('shows the label, the range and the number of comparables', async () => {
    await renderListing({priceEstimate, priceLabel: 'high'});

    expect(screen.getByText('High price')).toBeOnTheScreen();
    expect(screen.getByText(RANGE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/From 24 listings/)).toBeOnTheScreen();
  });

  test('cautions a buyer about an unusually low price', async () => {
    await renderListing({priceEstimate, priceLabel: 'unusuallyLow'});

    expect(screen.getByText(/hidden damage or a scam/)).toBeOnTheScreen();
  });

  test('asks the seller to check an unusually low price', async () => {
    await renderListing({
      priceEstimate,
      priceLabel: 'unusuallyLow',
      isOwner: true,
    });

    expect(screen.getByText(/no missing digit/)).toBeOnTheScreen();
  });

  test('has no price check without an estimate', async () => {
    await renderListing();

    expect(screen.queryByText('Price check')).not.toBeOnTheScreen();
  });
});

describe('Sell', () => {
  const ROUTE = 'GET /models/creta/price-estimate';

  async function renderDraft(response: unknown = {priceEstimate}) {
    const device = createFakeDevice();
    const draft = {id: DRAFT_ID, step: 'details', values: buildFormValues()};
    device.keyValueStorage.items.set(
      'persist:sellDraft',
      JSON.stringify({draft: JSON.stringify(draft)}),
    );
    const api = await startSellApi({[ROUTE]: response});
    await renderApp({api, device, path: 'sell'});
    await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
    return api;
  }

  test('shows the range for the facts in the form', async () => {
    const api = await renderDraft();

    expect(await screen.findByText(RANGE_TEXT)).toBeOnTheScreen();
    expect(api.getRequests(ROUTE)[0].query).toEqual({
      year: '2019',
      kmDriven: '42000',
      fuel: 'petrol',
      transmission: 'manual',
      owners: '1',
    });
  });

  test('asks again when the km change', async () => {
    const api = await renderDraft();

    await typeText('Km driven', '९०,०००');

    await waitFor(() =>
      expect(api.getRequests(ROUTE).at(-1).query.kmDriven).toBe('90000'),
    );
  });

  test('hides the range while the year is invalid', async () => {
    await renderDraft();
    await screen.findByText(RANGE_TEXT);

    await typeText('Year', '20');

    expect(screen.queryByText(RANGE_TEXT)).not.toBeOnTheScreen();
  });

  test('continues to the photos when the estimate fails', async () => {
    await renderDraft(createErrorResponse(500, 'INTERNAL_ERROR'));

    await pressButton('Next');

    expect(await screen.findByText('Step 2 of 2 · Photos')).toBeOnTheScreen();
  });
});

test.each([
  ['cards', 390, 844],
  ['rows', 1280, 800],
])('only a good price has a badge on %s', async (_layout, width, height) => {
  setWindowSize(width, height);
  const labels = ['good', 'fair', 'high', 'unusuallyLow'] as const;
  const api = await startFakeApi({
    'GET /listings': buildPage(
      labels.map(priceLabel =>
        buildListingSummary({id: priceLabel, priceLabel}),
      ),
    ),
  });

  await renderApp({api, path: 'research?segment=usedCars'});

  await screen.findByText('Good price');
  expect(
    screen.queryByText(/Fair price|High price|Unusually low/),
  ).not.toBeOnTheScreen();
});
