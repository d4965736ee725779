import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildModelDetail, buildVariant} from '../../factories/catalogue';
import {buildLineItem, buildQuote} from '../../factories/quotes';
import {closeApp, renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/sellForm';
import {createErrorResponse, startFakeApi} from '../../support/startFakeApi';

const QUOTE_ROUTE = 'GET /variants/creta-e/quote';
const TOTAL_LABEL = 'On-road in Mumbai, ₹12,64,534';
const RANGE_QUOTE = buildQuote({
  rto: null,
  onRoad: null,
  onRoadRange: {min: 1_200_000, max: 1_400_000, reason: 'missingTaxRule'},
  lineItems: [buildLineItem('roadTax', null)],
});

async function openModel(quote: unknown = buildQuote()) {
  const api = await startFakeApi({
    'GET /models/creta': buildModelDetail({
      variants: [buildVariant(), buildVariant({id: 'creta-sx', name: 'SX'})],
    }),
    [QUOTE_ROUTE]: quote,
    'GET /variants/creta-sx/quote': buildQuote({onRoad: 1_800_000}),
  });
  const {device} = await renderApp({api, path: 'm/creta'});
  return {api, device};
}

async function openQuote(quote?: unknown) {
  const app = await openModel(quote);
  await pressButton('Get price quote');
  await pressButton('Mumbai');
  return app;
}

test('asks for a city before it requests a quote', async () => {
  const {api} = await openModel();

  await pressButton('Get price quote');

  expect(
    await screen.findByText('Where will you register it?'),
  ).toBeOnTheScreen();
  expect(api.getRequests(QUOTE_ROUTE)).toEqual([]);
});

test('itemises the price, with its check date and the disclaimer', async () => {
  await openQuote();

  expect(await screen.findByLabelText(TOTAL_LABEL)).toBeOnTheScreen();
  expect(screen.getByLabelText('Road tax (12%), ₹1,28,760')).toBeOnTheScreen();
  expect(screen.getByText('Rates checked on 10 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^An estimate for general/)).toBeOnTheScreen();
});

test('marks an approximate line', async () => {
  await openQuote();

  expect(await screen.findByText('≈ ₹52,044')).toBeOnTheScreen();
});

test('shows a waived tax and omits a TCS of zero', async () => {
  const lineItems = [buildLineItem('roadTax', 0), buildLineItem('tcs', 0)];

  await openQuote(buildQuote({lineItems}));

  expect(await screen.findByText('Road tax (waived)')).toBeOnTheScreen();
  expect(screen.queryByText(/TCS/)).not.toBeOnTheScreen();
});

test('adds hypothecation for a loan', async () => {
  await openQuote(({query}) =>
    buildQuote({
      lineItems:
        query.hasLoan === 'true' ? [buildLineItem('hypothecation', 1_500)] : [],
    }),
  );

  fireEvent.press(
    await screen.findByRole('switch', {name: 'Buying with a loan'}),
  );

  expect(
    await screen.findByLabelText('Hypothecation, ₹1,500'),
  ).toBeOnTheScreen();
});

test('quotes the variant that the user picks', async () => {
  await openQuote();
  const sheet = within(screen.getByLabelText('On-road price'));

  fireEvent.press(sheet.getByRole('button', {name: /^Variant/}));
  fireEvent.press(await screen.findByRole('radio', {name: /^SX/}));

  expect(await screen.findByText('₹18,00,000')).toBeOnTheScreen();
});

test('gives a range and its reason where no tax rule exists', async () => {
  await openQuote(RANGE_QUOTE);

  expect(await screen.findByText('₹12 – 14 Lakh')).toBeOnTheScreen();
  expect(
    screen.getByText(/don't have the Maharashtra road tax/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Road tax, Not known')).toBeOnTheScreen();
});

test("starts a range's EMI from its middle", async () => {
  await openQuote(RANGE_QUOTE);

  await pressButton(/EMI from/);

  expect(await screen.findByText('₹13,00,000')).toBeOnTheScreen();
});

test('retries a failed quote', async () => {
  const {api} = await openQuote(createErrorResponse(500, 'INTERNAL_ERROR'));
  await screen.findByText("Couldn't load the price");
  api.routes[QUOTE_ROUTE] = buildQuote();

  await pressButton('Retry');

  expect(await screen.findByLabelText(TOTAL_LABEL)).toBeOnTheScreen();
});

test('shows the last quote for the remembered city when offline', async () => {
  const {api, device} = await openQuote();
  await screen.findByLabelText(TOTAL_LABEL);
  await closeApp();
  api.setReachable(false);
  await renderApp({api, device, path: 'm/creta'});

  await pressButton('Get price quote');

  const sheet = within(await screen.findByLabelText('On-road price'));
  expect(await sheet.findByLabelText(TOTAL_LABEL)).toBeOnTheScreen();
  expect(await sheet.findByText('Offline')).toBeOnTheScreen();
});

describe('the EMI shortcut', () => {
  test('uses the on-road price of the remembered city', async () => {
    await openQuote();
    await pressButton('Close');

    await pressButton('EMI');

    expect(
      await screen.findByText('Estimated on-road price'),
    ).toBeOnTheScreen();
    expect(screen.getByText('₹12,64,534')).toBeOnTheScreen();
  });

  test('uses the ex-showroom price without a city', async () => {
    await openModel();

    await pressButton('EMI');

    expect(await screen.findByText('₹10,73,000')).toBeOnTheScreen();
  });

  test('uses the ex-showroom price when the quote fails', async () => {
    await openQuote(createErrorResponse(500, 'INTERNAL_ERROR'));
    await pressButton('Close');

    await pressButton('EMI');

    expect(await screen.findByText('₹10,73,000')).toBeOnTheScreen();
  });
});
