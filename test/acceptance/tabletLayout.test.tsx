import {screen, userEvent} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {setWindowSize} from '../support/setWindowSize';
import {apiBaseUrl} from './support/apiBaseUrl';
import {createCar} from './support/createCar';

test('check 12: on a 10-inch tablet, Research shows the list and the detail side by side', async () => {
  await createCar({
    name: 'Frontrunner',
    editorRating: 10,
    editorVerdict: 'The one to beat.',
  });
  setWindowSize(1280, 800);
  await renderApp({api: {url: apiBaseUrl}});
  await userEvent.press(screen.getByRole('tab', {name: 'Research'}));

  await userEvent.press(
    await screen.findByRole('button', {name: 'Frontrunner'}),
  );

  expect(await screen.findByText('The one to beat.')).toBeVisible();
  expect(
    screen.getByRole('button', {name: 'Frontrunner', selected: true}),
  ).toBeVisible();
});
