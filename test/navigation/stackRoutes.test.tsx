import {fireEvent, screen} from '@testing-library/react-native';
import {stackRoutes} from '../../src/navigation/stackRoutes';
import {buildModelDetail, buildPage} from '../factories/catalogue';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/sellForm';
import {startFakeApi} from '../support/startFakeApi';

test.each(['Dealers', 'Emi', 'ListingGallery', 'ModelGallery'])(
  'a horizontal drag on %s does not start the iOS back swipe',
  routeName => {
    const {options} = stackRoutes.find(({name}) => name === routeName);

    expect(options.fullScreenGestureEnabled).toBe(false);
  },
);

test('Compare opens once, however often a model leads to it', async () => {
  const model = buildModelDetail();
  const api = await startFakeApi({
    'GET /models/creta': model,
    'GET /variants': buildPage([{...model.variants[0], model}]),
  });
  await renderApp({api, path: 'm/creta'});
  await pressButton('Compare');
  fireEvent.press(await screen.findByRole('link', {name: 'Hyundai Creta'}));

  await pressButton('Compare');

  const options = {name: 'Hyundai Creta', includeHiddenElements: true};
  expect(screen.getAllByRole('link', options)).toHaveLength(1);
});
