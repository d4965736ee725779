import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDatePicker} from '../../../src/device/native/AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function createPicker(onConfirm: (date: string) => void) {
  return (
    <AndroidDatePicker
      value="2027-03-01"
      minimumDate="2027-03-01"
      maximumDate="2027-03-31"
      confirmLabel="Done"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
}

beforeEach(() => openDialog.mockClear());

test('confirms local midnight as the local calendar date', () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  const date = new Date(2027, 2, 15);

  openDialog.mock.lastCall?.[0].onValueChange?.(
    {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
    date,
  );

  expect(onConfirm).toHaveBeenCalledWith('2027-03-15');
});

test('does not reopen the dialog when its parent renders again', () => {
  render(createPicker(jest.fn()));

  screen.rerender(createPicker(jest.fn()));

  expect(openDialog).toHaveBeenCalledTimes(1);
});
