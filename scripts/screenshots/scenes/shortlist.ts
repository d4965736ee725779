import type {Page} from '@playwright/test';
import type {AppDriver} from '../../../dev/automation/createAppDriver';
import type {Scenes} from '../Scene';

interface Vehicle {
  id: string;
  price: number;
}

/** Saves the first three vehicles of `listPath` through the heart on their detail screens. */
async function shortlistVehicles(
  app: AppDriver,
  page: Page,
  listPath: string,
  detailPrefix: string,
): Promise<Vehicle[]> {
  const {items} = await app.fetchJson<{items: Vehicle[]}>(
    `${listPath}?vehicleType=car&limit=3`,
  );
  for (const {id} of items) {
    await app.openPath(`${detailPrefix}/${id}`);
    await page.getByRole('button', {name: /shortlist|पसंदीदा/}).click();
    await page.waitForFunction(
      savedId =>
        localStorage.getItem('persist:shortlist')?.split(savedId).length === 3,
      id,
    );
  }
  return items;
}

export const scenes: Scenes = {
  models: async ({app, page}) => {
    await shortlistVehicles(app, page, '/models', '/m');
    await app.openPath('/shortlist');
  },
  listings: async ({app, page}) => {
    const [sold, , reduced] = await shortlistVehicles(
      app,
      page,
      '/listings',
      '/l',
    );
    await app.stubResponse('/listings/statuses', {
      items: [
        {...sold, status: 'sold'},
        {...reduced, price: Number(reduced?.price) - 15_000},
      ],
    });
    await app.openPath('/shortlist');
  },
  offline: async ({app, page}) => {
    await shortlistVehicles(app, page, '/listings', '/l');
    await app.goOffline();
    await app.openPath('/shortlist');
  },
  error: async ({app, page}) => {
    await shortlistVehicles(app, page, '/listings', '/l');
    await app.failRequests('/listings/statuses');
    await app.openPath('/shortlist');
  },
  empty: ({app}) => app.openPath('/shortlist'),
};
