import type {Page, Schemas} from '../../../src/api/apiTypes';
import type {Scene, Scenes} from '../Scene';
import {fillDetails} from './sell';

export const scenes: Scenes = {
  badge: async ({app, page, t}) => {
    const {items} = await app.fetchJson<Page<Schemas['ListingSummary']>>(
      '/listings?vehicleType=car&limit=50',
    );
    await app.stubResponse('/listings', {
      items: items.filter(listing => listing.priceLabel === 'good'),
      nextCursor: null,
    });
    await app.openPath('/research?segment=usedCars');
    await page.getByText(t('priceEstimate.labels.good')).first().waitFor();
  },
  good: createDetailScene('car', 'good'),
  fair: createDetailScene('bike', 'fair'),
  high: createDetailScene('car', 'high'),
  'unusually-low': createDetailScene('car', 'unusuallyLow'),
  sell: async context => {
    await fillDetails(context);
    await context.page
      .getByText(context.t('priceEstimate.title'))
      .evaluate(title => title.scrollIntoView());
  },
};

/** Opens the newest sample listing that has `label`. */
function createDetailScene(
  vehicleType: Schemas['VehicleType'],
  label: Schemas['PriceLabel'],
): Scene {
  return async ({app, page, t}) => {
    const {items} = await app.fetchJson<Page<Schemas['ListingSummary']>>(
      `/listings?vehicleType=${vehicleType}&limit=50`,
    );
    const listing = items.find(item => item.priceLabel === label);
    if (!listing) {
      throw new Error(`No recent sample ${vehicleType} has the label ${label}`);
    }
    await app.openPath(`/l/${listing.id}`);
    await page.getByText(t('priceEstimate.title')).waitFor();
  };
}
