import {useEffect} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generated/limits';
import {TextField} from '../../../components/TextField';
import {parseMobileNumber} from '../../../domain/parseMobileNumber';
import type {BookingFormValues} from './BookingFormValues';
import {useKnownContact} from './useKnownContact';

const COUNTRY_CODE = '+91';

export function ContactFields() {
  const {t} = useTranslation();
  const {control, getValues, resetField, setFocus} =
    useFormContext<BookingFormValues>();
  const name = useController({
    control,
    name: 'name',
    rules: {
      validate: text => text.trim() !== '' || t('account.profile.nameRequired'),
    },
  });
  const phone = useController({
    control,
    name: 'phone',
    rules: {
      validate: text =>
        parseMobileNumber(text) !== null || t('account.signIn.phoneInvalid'),
    },
  });
  const {name: knownName, phone: knownPhone} = useKnownContact();

  // As default values, these do not count as changes to the form.
  useEffect(() => {
    if (knownName && !getValues('name')) {
      resetField('name', {defaultValue: knownName});
    }
    if (knownPhone && !getValues('phone')) {
      resetField('phone', {defaultValue: knownPhone.replace(COUNTRY_CODE, '')});
    }
  }, [knownName, knownPhone, getValues, resetField]);

  return (
    <>
      <TextField
        label={t('bookings.form.name')}
        error={name.fieldState.error?.message}
        maxLength={limits.CreateBookingRequest.name.maxLength}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={name.field.value}
        onChangeText={name.field.onChange}
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        ref={phone.field.ref}
        label={t('bookings.form.phone')}
        hint={t('bookings.form.phoneHint')}
        error={phone.fieldState.error?.message}
        prefix={COUNTRY_CODE}
        maxLength={limits.CreateBookingRequest.phone.maxLength}
        keyboardType="phone-pad"
        autoComplete="tel-national"
        returnKeyType="done"
        textContentType="telephoneNumber"
        value={phone.field.value}
        onChangeText={phone.field.onChange}
      />
    </>
  );
}
