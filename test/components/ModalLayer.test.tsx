import {screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import {ModalLayer} from '../../src/components/ModalLayer';
import {Sheet} from '../../src/components/Sheet';
import {SheetStackProvider} from '../../src/components/SheetStackProvider';
import {renderComponent} from './renderComponent';

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

function Page({sheetTitles}: {sheetTitles: string[]}) {
  return (
    <SheetStackProvider>
      <ModalLayer>
        <Text>Page</Text>
      </ModalLayer>
      {sheetTitles.map(title => (
        <Sheet key={title} isOpen title={title} onClose={() => {}}>
          {null}
        </Sheet>
      ))}
    </SheetStackProvider>
  );
}

function listAccessibleTexts() {
  return ['Page', 'Quote', 'City'].filter(text => screen.queryByText(text));
}

test('TalkBack reaches only the topmost sheet', () => {
  renderComponent(<Page sheetTitles={['Quote', 'City']} />);

  expect(listAccessibleTexts()).toEqual(['City']);
});

test('TalkBack reaches the page again once the last sheet closes', () => {
  renderComponent(<Page sheetTitles={['Quote']} />);

  screen.rerender(<Page sheetTitles={[]} />);

  expect(listAccessibleTexts()).toEqual(['Page']);
});
