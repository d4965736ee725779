import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FormField} from '../../../components/FormField';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';
import type {BookingFormValues} from './BookingFormValues';

const SLOTS = ['morning', 'afternoon', 'evening'] as const;

export function SlotField() {
  const {t} = useTranslation();
  const {field, fieldState} = useController<BookingFormValues, 'slot'>({
    name: 'slot',
    rules: {required: t('bookings.errors.slot')},
  });
  const label = t('bookings.time');

  return (
    <FormField label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.slots}>
        {SLOTS.map(slot => {
          const isSelected = slot === field.value;
          return (
            <Touchable
              key={slot}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(slot)}
              style={[styles.slot, isSelected && styles.selected]}>
              <AppText
                weight="medium"
                color={isSelected ? 'textOnLight' : 'textPrimary'}>
                {t(`bookings.slots.${slot}.name`)}
              </AppText>
              <AppText
                variant="caption"
                color={isSelected ? 'textOnLight' : 'textSecondary'}>
                {t(`bookings.slots.${slot}.hours`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  slots: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  slot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 90,
    minHeight: sizes.button,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  selected: {backgroundColor: colors.accent},
});
