import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/sellForm';
import {apiBaseUrl} from './support/apiBaseUrl';
import {getEditorClient} from './support/getEditorClient';

async function createCar(variantNames: string[]) {
  const client = getEditorClient();
  const {data: brand} = await client.post('/staff/brands', {
    name: `Brand ${randomUUID().slice(0, 8)}`,
    vehicleType: 'car',
  });
  const {data: model} = await client.post('/staff/models', {
    brandId: brand.id,
    name: 'Nexon',
    bodyType: 'suv',
    status: 'launched',
  });
  for (const name of variantNames) {
    await client.post('/staff/variants', {
      modelId: model.id,
      name,
      fuel: 'petrol',
      transmission: 'manual',
      exShowroomPrice: 800_000,
    });
  }
  return model;
}

test('check 4: a toast refuses a fourth car and Compare keeps three', async () => {
  const comparedNames = ['Smart', 'Pure', 'Creative'];
  const model = await createCar([...comparedNames, 'Fearless']);
  await renderApp({api: {url: apiBaseUrl}, path: `m/${model.id}`});
  for (const name of comparedNames) {
    await pressButton(`Add ${name} to Compare`);
  }

  await pressButton('Add Fearless to Compare');

  expect(
    await screen.findByText(/^You can compare up to 3 cars/),
  ).toBeOnTheScreen();
  await pressButton('Compare');
  expect(await screen.findAllByLabelText(/^Remove Nexon /)).toHaveLength(3);
  expect(screen.queryByLabelText(/Nexon Fearless/)).not.toBeOnTheScreen();
});
