import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {SpecRow} from '../../domain/alignSpecs';
import {MAX_COMPARED_COUNT} from '../../store/compareSlice';
import {colors} from '../../theme/colors';
import {compareStyles} from './compareStyles';

interface ComparisonRowProps {
  row: SpecRow;
  /** Read by screen readers before each value. */
  columnNames: readonly string[];
}

export function ComparisonRow({
  row: {label, values, isDifferent},
  columnNames,
}: ComparisonRowProps) {
  const {t} = useTranslation();
  const description = [
    isDifferent ? t('compare.differentRow', {label}) : label,
    ...values.map(
      (value, index) =>
        `${columnNames[index]}: ${value ?? t('compare.missingValue')}`,
    ),
  ].join('. ');

  return (
    <View
      accessible
      aria-label={description}
      style={[styles.row, isDifferent && styles.differentRow]}>
      {isDifferent && <View style={styles.marker} />}
      <AppText
        variant="caption"
        color="textSecondary"
        style={compareStyles.cellText}>
        {label}
      </AppText>
      <View style={compareStyles.columns}>
        {Array.from({length: MAX_COMPARED_COUNT}, (_, index) => (
          <View key={index} style={compareStyles.column}>
            {index < values.length && (
              <AppText
                weight={isDifferent ? 'semiBold' : 'regular'}
                color={isDifferent ? 'accent' : 'textPrimary'}
                style={compareStyles.cellText}>
                {values[index] ?? '–'}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
  differentRow: {
    borderTopColor: colors.surface,
    backgroundColor: colors.surfaceRaised,
  },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
});
