import {expect, type Locator, type Page} from '@playwright/test';
import {test} from './support/test';

test.use({
  hasTouch: true,
  permissions: ['geolocation'],
  geolocation: {latitude: 19.105, longitude: 72.86},
});

/** Resolves once two consecutive measurements agree. */
async function getSettledPosition(marker: Locator) {
  let previousBox;
  await expect(async () => {
    const box = await marker.boundingBox();
    const isSettled = box.x === previousBox?.x && box.y === previousBox?.y;
    previousBox = box;
    expect(isSettled).toBe(true);
  }).toPass({intervals: [700]});
  return {
    x: previousBox.x + previousBox.width / 2,
    y: previousBox.y + previousBox.height / 2,
  };
}

/** Moves each finger from its first position to its second. */
async function dragFingers(
  page: Page,
  fingers: [number, number, number, number][],
) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, startY, endX, endY], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: startY + ((endY - startY) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a shopper explores the map by touch, with no request to a provider', async ({
  page,
  app,
}) => {
  const hostNames = new Set();
  page.on('request', request => hostNames.add(new URL(request.url()).hostname));
  await app.openPath('/dealers');
  const pin = page.getByRole('button', {name: 'Sunehra Motors'});
  const userMarker = page.getByRole('img', {name: 'Your location'});
  await pin.waitFor();

  await test.step('a double tap doubles the scale around the tapped point', async () => {
    const start = await getSettledPosition(userMarker);
    await page.mouse.dblclick(start.x + 10, start.y - 130);
    const end = await getSettledPosition(userMarker);
    expect(end.y - start.y).toBeCloseTo(130, -1);
  });

  await test.step('a drag pans the map', async () => {
    const start = await getSettledPosition(userMarker);
    await dragFingers(page, [[20, 330, 20, 250]]);
    const end = await getSettledPosition(userMarker);
    expect(start.y - end.y).toBeGreaterThan(50);
    expect(end.x).toBeCloseTo(start.x, 0);
  });

  await test.step('a pin opens its dealer', async () => {
    await pin.tap();
    const sheet = page.getByRole('dialog', {name: 'Sunehra Motors'});
    await expect(sheet.getByText('2 km away')).toBeVisible();
  });

  await test.step('a pinch zooms out until the pins cluster', async () => {
    await dragFingers(page, [
      [30, 250, 185, 250],
      [360, 250, 205, 250],
    ]);
    await expect(
      page.getByRole('button', {name: /^\d+ dealers here/}).first(),
    ).toBeVisible();
  });

  expect([...hostNames]).toEqual(['127.0.0.1']);
});
