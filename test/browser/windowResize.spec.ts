import {expect, type Locator} from '@playwright/test';
import {test} from './support/test';

const PORTRAIT = {width: 800, height: 1280};
const LANDSCAPE = {width: 1280, height: 800};

test.use({viewport: LANDSCAPE});

async function getEdges(locator: Locator) {
  const {x, y, height} = await locator.boundingBox();
  return {left: Math.round(x), bottom: Math.round(y + height)};
}

test('an open sheet stays at the bottom edge after a rotation', async ({
  app,
  page,
}) => {
  await app.openPath('/research');
  await page.getByRole('button', {name: 'Popular'}).first().click();
  const getSheetEdges = () => getEdges(page.getByRole('dialog'));
  await expect.poll(getSheetEdges).toMatchObject({bottom: LANDSCAPE.height});

  await page.setViewportSize(PORTRAIT);

  await expect.poll(getSheetEdges).toMatchObject({bottom: PORTRAIT.height});
});

test('an open dropdown moves with its field after a rotation', async ({
  app,
  page,
}) => {
  await app.openPath('/sell');
  const field = page.getByLabel('Transmission', {exact: true});
  const option = page.getByLabel('Manual');
  const getOffset = async () =>
    (await getEdges(option)).left - (await getEdges(field)).left;
  await field.click();
  const expectedOffset = await getOffset();

  await page.setViewportSize(PORTRAIT);

  await expect.poll(getOffset).toBe(expectedOffset);
});
