import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {Button} from '../../src/components/Button';
import {OptionSheet} from '../../src/components/OptionSheet';
import {Sheet} from '../../src/components/Sheet';
import {renderComponent} from './renderComponent';

afterEach(() => jest.restoreAllMocks());

function StackedSheets() {
  const [isQuoteOpen, setIsQuoteOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [city, setCity] = useState('Pune');
  return (
    <>
      <Button label="Get quote" onPress={() => setIsQuoteOpen(true)} />
      <Sheet
        isOpen={isQuoteOpen}
        onClose={() => setIsQuoteOpen(false)}
        title="Quote">
        <Button label={city} onPress={() => setIsPickerOpen(true)} />
      </Sheet>
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="City"
        options={[{value: 'Goa', label: 'Goa'}]}
        value={city}
        onChange={setCity}
      />
    </>
  );
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function waitUntilClosed(title: string) {
  await waitFor(() => expect(screen.queryAllByText(title)).toHaveLength(0));
}

test('opens again after the close button closed it', async () => {
  renderComponent(<StackedSheets />);
  await pressButton('Get quote');
  await pressButton('Close');
  await waitUntilClosed('Quote');

  await pressButton('Get quote');

  expect(await screen.findByText('Quote')).toBeOnTheScreen();
});

test('a choice in a stacked sheet closes it and updates the sheet below', async () => {
  renderComponent(<StackedSheets />);
  await pressButton('Get quote');
  await pressButton('Pune');

  fireEvent.press(await screen.findByRole('radio', {name: 'Goa'}));

  await waitUntilClosed('City');
  expect(screen.getByRole('button', {name: 'Goa'})).toBeOnTheScreen();
});

test('the Android back button closes only the top sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  jest.replaceProperty(Platform, 'OS', 'android');
  renderComponent(<StackedSheets />);
  await pressButton('Get quote');
  await pressButton('Pune');
  await screen.findByText('City');
  const [, latestListener] = addEventListener.mock.lastCall!;

  act(() =>
    expect(latestListener({type: 'hardwareBackPress', timeStamp: 0})).toBe(
      true,
    ),
  );

  await waitUntilClosed('City');
  expect(screen.getByText('Quote')).toBeOnTheScreen();
});

test('announces its title to screen readers', async () => {
  renderComponent(<StackedSheets />);

  await pressButton('Get quote');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Quote',
  );
});
