import {expect} from '@playwright/test';
import {test} from './support/test';

test("goes from a misspelt search to a model's photos", async ({app, page}) => {
  await app.openPath('/');
  await page.getByText('Search cars, bikes and news').click();
  await page.getByRole('searchbox').fill('swfit');
  await page.getByText('Swift', {exact: true}).first().click();

  await page.getByRole('button', {name: /^Photo 1 of/}).click();

  await expect(page.getByRole('button', {name: 'Show photo 2'})).toBeVisible();
});

test('turns the gallery page with a swipe', async ({app, page}) => {
  await app.openPath('/');
  await page.getByText('Creta', {exact: true}).click();
  await page.getByRole('button', {name: /^Photo 1 of/}).click();
  await page.getByRole('button', {name: 'Show photo 2'}).waitFor();

  await page.mouse.move(350, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, {steps: 10});
  await page.mouse.up();

  await expect(page.getByText(/^Photo 2 of/)).toBeVisible();
});

test('enlarges a gallery photo with a double tap', async ({app, page}) => {
  await app.openPath('/');
  await page.getByText('Creta', {exact: true}).click();
  await page.getByRole('button', {name: /^Photo 1 of/}).click();
  const photo = page.getByRole('img', {name: /^Photo 1 of/}).last();
  await photo.waitFor({state: 'attached'});

  await page.mouse.dblclick(200, 400, {delay: 30});

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(900);
});

test('filters by a brand chosen in the sheet', async ({app, page}) => {
  await app.openPath('/research');
  await page.getByRole('button', {name: 'Brand', exact: true}).click();
  await page.getByRole('checkbox', {name: 'Tata'}).click();

  await page.getByRole('button', {name: 'Show results'}).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Nexon', {exact: true})).toBeVisible();
  await expect(page.getByText('Creta', {exact: true})).toBeHidden();
});
