import {View} from 'react-native';
import type {DatePickerProps} from '../../src/device/DatePickerProps';

/** Drive it with `fireEvent(picker, 'confirm', date)` or `'cancel'`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}
