import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/sellForm';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createCar} from './support/createCar';

test('check 4: a toast refuses a fourth car and Compare keeps three', async () => {
  const comparedNames = ['Smart', 'Pure', 'Creative'];
  const modelId = await createCar({name: 'Nexon'}, [
    ...comparedNames,
    'Fearless',
  ]);
  await renderApp({api: {url: apiBaseUrl}, path: `m/${modelId}`});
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
