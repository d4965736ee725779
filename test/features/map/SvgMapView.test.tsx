import {render, screen, userEvent} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SvgMapView} from '../../../src/features/map/SvgMapView';
import {ServicesContext} from '../../../src/hooks/useServices';
import {createI18n} from '../../../src/localization/createI18n';
import {createFakeDevice} from '../../fakes/createFakeDevice';

const ANDHERI = {
  id: '1',
  name: 'Andheri Cars',
  latitude: 19.119,
  longitude: 72.847,
};
const WORLI = {
  id: '2',
  name: 'Worli Cars',
  latitude: 19.001,
  longitude: 72.814,
};
const NEIGHBOUR = {...ANDHERI, id: '3', name: 'Andheri Bikes'};

function renderMap(props = {}, device = createFakeDevice()) {
  const handlers = {
    onPinPress: jest.fn(),
    onClusterPress: jest.fn(),
    onAreaChange: jest.fn(),
    onLocatePress: jest.fn(),
  };
  render(
    <GestureHandlerRootView>
      <ServicesContext value={{device}}>
        <I18nextProvider i18n={createI18n('en')}>
          <SvgMapView
            focusLocations={[]}
            pins={[]}
            insets={{top: 0, bottom: 0}}
            {...handlers}
            {...props}
          />
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  return {device, ...handlers};
}

/** Labels are hidden from screen readers. */
function findLabel(name: string) {
  return screen.findByText(name, {includeHiddenElements: true});
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('shows all India and the attribution when it has no focus', async () => {
  renderMap();

  expect(await findLabel('Delhi')).toBeOnTheScreen();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Zoom out'})).toBeDisabled();
});

test('reads only the tiles around a city to show its localities', async () => {
  const {device} = renderMap({focusLocations: [ANDHERI]});

  await findLabel('Juhu');

  expect(device.bundledAssets.readPaths.sort()).toEqual([
    'map/7/89-56.json',
    'map/7/89-57.json',
  ]);
});

test('pressing a cluster zooms in until its pins separate', async () => {
  const {onPinPress} = renderMap({pins: [ANDHERI, WORLI]});

  await pressButton('2 dealers here');
  await pressButton('Worli Cars');

  expect(onPinPress).toHaveBeenCalledWith(WORLI);
});

test('pressing a cluster at the last zoom reports its pins', async () => {
  const {onClusterPress} = renderMap({pins: [ANDHERI, NEIGHBOUR]});
  await pressButton('2 dealers here');
  await screen.findByRole('button', {name: 'Zoom in', disabled: true});

  await pressButton('2 dealers here');

  expect(onClusterPress.mock.calls).toEqual([[[ANDHERI, NEIGHBOUR]]]);
});

test('the selected pin leaves its cluster', async () => {
  renderMap({pins: [ANDHERI, NEIGHBOUR, WORLI], selectedPin: WORLI});

  await findLabel('Delhi');

  expect(screen.getByRole('button', {name: 'Worli Cars'})).toBeSelected();
  expect(
    screen.getByRole('button', {name: '2 dealers here'}),
  ).toBeOnTheScreen();
});

test('draws the map on a retry after a tile could not be read', async () => {
  const device = createFakeDevice();
  jest
    .spyOn(device.bundledAssets, 'readText')
    .mockRejectedValueOnce(new Error('EIO'));
  renderMap({}, device);

  await pressButton('The map could not be drawn. Tap to try again.');

  expect(await findLabel('Delhi')).toBeOnTheScreen();
});
