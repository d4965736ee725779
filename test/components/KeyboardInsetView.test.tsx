import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, View} from 'react-native';
import {KeyboardInsetView} from '../../src/components/KeyboardInsetView';
import {setWindowSize} from '../support/setWindowSize';

afterEach(() => jest.restoreAllMocks());

function emitKeyboardEvent(eventName: string, screenY: number) {
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {screenY}}));
}

describe.each([
  ['ios', 'keyboardWillShow', 'keyboardWillHide'],
  ['android', 'keyboardDidShow', 'keyboardDidHide'],
] as const)('on %s', (platform, showEvent, hideEvent) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    setWindowSize(400, 800);
    render(
      <KeyboardInsetView>
        <View />
      </KeyboardInsetView>,
    );
  });

  test('pads by the height that the keyboard overlaps', () => {
    emitKeyboardEvent(showEvent, 500);

    expect(screen.root).toHaveStyle({paddingBottom: 300});
  });

  test('removes the padding when the keyboard hides', () => {
    emitKeyboardEvent(showEvent, 500);

    emitKeyboardEvent(hideEvent, 800);

    expect(screen.root).toHaveStyle({paddingBottom: 0});
  });
});
