import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../DatePickerProps';

/** Uses the imperative API: the library's component resets the dialog on each render. */
export function AndroidDatePicker(props: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatISO(date, {representation: 'date'})),
  );
  const cancelSelection = useEffectEvent(() => props.onCancel());
  const {value, minimumDate, maximumDate, confirmLabel, cancelLabel} = props;

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseISO(minimumDate),
      maximumDate: parseISO(maximumDate),
      positiveButton: {label: confirmLabel},
      negativeButton: {label: cancelLabel},
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value, minimumDate, maximumDate, confirmLabel, cancelLabel]);

  return null;
}
