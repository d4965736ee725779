import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../components/PickerField';
import {getBookableDates} from '../../../domain/bookingRules';
import {useDeepLinkListener} from '../../../hooks/useDeepLinkListener';
import {useFormat} from '../../../hooks/useFormat';
import {useServices} from '../../../hooks/useServices';
import type {BookingFormValues} from './BookingFormValues';

export function DateField() {
  const {t} = useTranslation();
  const {formatWeekdayDate} = useFormat();
  const {DatePicker} = useServices().device;
  const [isOpen, setIsOpen] = useState(false);
  useDeepLinkListener(() => setIsOpen(false));
  const {field, fieldState} = useController<BookingFormValues, 'date'>({
    name: 'date',
    rules: {required: t('bookings.errors.date')},
  });
  const {minimumDate, maximumDate} = getBookableDates();
  const date = field.value;

  return (
    <>
      <PickerField
        label={t('bookings.date')}
        icon="event"
        value={date && formatWeekdayDate(date)}
        placeholder={t('bookings.form.datePlaceholder', {
          lastDate: formatWeekdayDate(maximumDate),
        })}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          // The chosen date falls out of range if the form stays open past midnight.
          value={date && date > minimumDate ? date : minimumDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          confirmLabel={t('common.select')}
          cancelLabel={t('common.cancel')}
          onConfirm={chosenDate => {
            setIsOpen(false);
            field.onChange(chosenDate);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
