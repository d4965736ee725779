import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import axios from 'axios';
import {testPhoneNumbers} from '../../dev/automation/testPhoneNumbers';
import {startApiServer} from '../../dev/runner/startApiServer';
import {
  clickSave,
  PHOTO_PATH,
  saveRecord,
  selectOption,
  signInWithCode,
  uploadFile,
} from './support/consoleActions';
import {test as consoleTest} from './support/consoleTest';
import {createEditorClient} from './support/createEditorClient';

const phone = testPhoneNumbers.editor;

const test = consoleTest.extend<{emptyApiUrl: string}>({
  // Playwright reads a fixture's dependencies from this pattern.
  emptyApiUrl: async ({}, runTest) => {
    const server = await startApiServer({isScratch: true, isEmpty: true});
    await runTest(server.url);
    await server.stop();
  },
});

async function createBrand() {
  const client = await createEditorClient();
  const name = `Brand ${randomUUID().slice(0, 8)}`;
  return (await client.post('/staff/brands', {name, vehicleType: 'car'})).data;
}

function createVariantsFile(brandName: string, price: string) {
  const lines = [
    'Brand,Model,Vehicle type,Body type,Variant,Fuel,Transmission,Ex-showroom price',
    `${brandName},Padmini,Car,Sedan,Deluxe,Petrol,Manual,${price}`,
  ];
  return {
    name: 'variants.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  };
}

test('an editor goes from an empty catalogue to a model with a variant and a photo', async ({
  emptyApiUrl,
  openConsole,
}) => {
  const page = await openConsole({apiUrl: emptyApiUrl});
  await signInWithCode(page, phone);
  await page.getByText('0 brands').waitFor();

  await page.getByRole('link', {name: 'New brand'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Tata');
  await saveRecord(page);

  await page.getByRole('menuitem', {name: 'Models'}).click();
  await page.getByRole('link', {name: 'New model'}).click();
  await page.getByRole('heading', {name: 'New model'}).waitFor();
  await selectOption(page, 'Brand', 'Tata (cars)');
  await page.getByRole('textbox', {name: 'Name'}).fill('Harrier');
  await selectOption(page, 'Body type', 'SUV');
  await uploadFile(page, 'Add photos', PHOTO_PATH);
  await page.getByLabel('Credit').fill('Tata Motors');
  const model = await saveRecord(page);

  await page.getByRole('link', {name: 'Add a variant'}).click();
  await page.getByLabel('Ex-showroom price').fill('14.99 lakh');
  await page.getByRole('textbox', {name: 'Name'}).fill('Smart');
  await page.getByRole('button', {name: 'Add a group'}).click();
  await page.getByRole('textbox', {name: 'Group'}).fill('Safety');
  await page.getByRole('textbox', {name: 'Label'}).fill('Airbags');
  await page.getByRole('textbox', {name: 'Value'}).fill('6');
  await saveRecord(page);

  const {data} = await axios.get(`${emptyApiUrl}/models/${model.id}`);
  expect(data).toMatchObject({
    name: 'Harrier',
    photos: [{credit: 'Tata Motors'}],
    variants: [
      {
        name: 'Smart',
        exShowroomPrice: 1_499_000,
        specs: {Safety: [{label: 'Airbags', value: '6', unit: ''}]},
      },
    ],
  });
});

test('a refused value shows its error under the field', async ({
  openConsole,
}) => {
  const brand = await createBrand();
  const page = await openConsole({phone, path: '/brands/create'});
  const nameField = page.getByRole('textbox', {name: 'Name'});

  await nameField.fill(brand.name);
  await clickSave(page);

  await expect(nameField).toHaveAccessibleDescription(/already/);
});

test('a version conflict keeps the changes of both editors', async ({
  openConsole,
}) => {
  const brand = await createBrand();
  const page = await openConsole({phone, path: `/brands/${brand.id}`});
  await page.getByRole('textbox', {name: 'Name'}).fill(`${brand.name} Motors`);
  const client = await createEditorClient();
  await client.put(`/staff/brands/${brand.id}`, {
    ...brand,
    vehicleType: 'bike',
    expectedVersion: brand.version,
  });

  await clickSave(page);
  await page.getByRole('button', {name: 'Combine changes'}).click();

  expect(await saveRecord(page)).toMatchObject({
    name: `${brand.name} Motors`,
    vehicleType: 'bike',
  });
});

test('an import names the row and column of a bad value', async ({
  openConsole,
}) => {
  const page = await openConsole({phone, path: '/import'});

  await uploadFile(
    page,
    'Check a CSV file',
    createVariantsFile('Premier', 'on request'),
  );

  await expect(
    page.getByRole('row', {name: '2 Ex-showroom price "on request"'}),
  ).toBeVisible();
});

test('an import writes only after the editor accepts the dry run', async ({
  openConsole,
}) => {
  const brand = await createBrand();
  const client = await createEditorClient();
  const countVariants = async () =>
    (await client.get(`/staff/variants?brandId=${brand.id}`)).data.totalCount;
  const page = await openConsole({phone, path: '/import'});
  await uploadFile(
    page,
    'Check a CSV file',
    createVariantsFile(brand.name, '5.49 Lakh'),
  );
  await page.getByText('Nothing is imported yet').waitFor();
  expect(await countVariants()).toBe(0);

  await page.getByRole('button', {name: 'Import 1 row'}).click();

  await page.getByText('Imported', {exact: true}).waitFor();
  expect(await countVariants()).toBe(1);
});
