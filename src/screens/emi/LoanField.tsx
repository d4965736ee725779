import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {AppTextInput} from '../../components/AppTextInput';
import {fieldStyles} from '../../components/fieldStyles';
import {useFormat} from '../../hooks/useFormat';
import {radii, sizes, spacing} from '../../theme/metrics';
import {fonts} from '../../theme/typography';
import {
  formatFieldText,
  type LoanFieldName,
  type LoanFieldRules,
} from './loanFields';
import {Slider} from './Slider';

const MAX_TEXT_LENGTH = 20;

export interface LoanFieldProps {
  name: LoanFieldName;
  rules: LoanFieldRules;
  text: string;
  /** Null while `text` is invalid. */
  value: number | null;
  onChangeText: (text: string) => void;
}

/** One figure of the loan, as a text field and a slider. */
export function LoanField({
  name,
  rules: {unit, limits, stops},
  text,
  value,
  onChangeText,
}: LoanFieldProps) {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`emi.fields.${name}`);
  const error =
    value === null
      ? t(`emi.errors.${name}`, {
          min: formatFieldText(limits.min, unit),
          max: formatFieldText(limits.max, unit),
        })
      : undefined;

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  function describeValue(figure: number): string {
    return unit === 'rupees'
      ? formatShortRupees(figure)
      : t(`emi.values.${unit}`, {value: figure});
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (value !== null) {
      onChangeText(formatFieldText(value, unit));
    }
  }

  return (
    <View>
      <View style={styles.row}>
        <AppText weight="medium" style={styles.label}>
          {label}
        </AppText>
        <View
          style={[
            fieldStyles.box,
            styles.box,
            isFocused && fieldStyles.focused,
            Boolean(error) && fieldStyles.invalid,
          ]}>
          <AppTextInput
            aria-label={label}
            accessibilityHint={error}
            inputMode={unit === 'percent' ? 'decimal' : 'numeric'}
            returnKeyType="done"
            maxLength={MAX_TEXT_LENGTH}
            selectTextOnFocus
            value={text}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
          />
          {unit !== 'rupees' && (
            <AppText variant="input" weight="semiBold">
              {t(`emi.units.${unit}`)}
            </AppText>
          )}
        </View>
      </View>
      {error && (
        <AppText
          role="alert"
          variant="caption"
          color="danger"
          style={styles.error}>
          {error}
        </AppText>
      )}
      <Slider
        label={t('emi.slider', {label})}
        stops={stops}
        value={value}
        describeValue={describeValue}
        onChange={stop => onChangeText(formatFieldText(stop, unit))}
      />
      <View aria-hidden style={styles.limits}>
        {[limits.min, limits.max].map((limit, index) => (
          <AppText key={index} variant="caption" color="textSecondary">
            {describeValue(limit)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: 180,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.thumbnail,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    fontFamily: fonts.semiBold,
    textAlign: 'right',
  },
  error: {paddingTop: spacing.xs, textAlign: 'right'},
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
