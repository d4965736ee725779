import {render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Platform, Text} from 'react-native';
import {ModalLayer} from '../../src/components/ModalLayer';
import {Sheet} from '../../src/components/Sheet';
import {SheetStackProvider} from '../../src/components/SheetStackProvider';
import {createI18n} from '../../src/localization/createI18n';

const i18n = createI18n('en');

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
afterEach(() => jest.restoreAllMocks());

function Page({sheetTitles}: {sheetTitles: string[]}) {
  return (
    <I18nextProvider i18n={i18n}>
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
    </I18nextProvider>
  );
}

function listAccessibleTexts() {
  return ['Page', 'Quote', 'City'].filter(text => screen.queryByText(text));
}

test('TalkBack reaches only the topmost sheet', () => {
  render(<Page sheetTitles={['Quote', 'City']} />);

  expect(listAccessibleTexts()).toEqual(['City']);
});

test('TalkBack reaches the page again once the last sheet closes', () => {
  render(<Page sheetTitles={['Quote']} />);

  screen.rerender(<Page sheetTitles={[]} />);

  expect(listAccessibleTexts()).toEqual(['Page']);
});
