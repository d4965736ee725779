import {StyleSheet, View} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';

const VALUE_VARIANTS = {
  item: 'body',
  total: 'cardTitle',
  grandTotal: 'title',
} as const;

interface PriceBreakdownRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VALUE_VARIANTS;
  /** Draws a chart legend marker before the label. */
  markerColor?: ColorName;
}

export function PriceBreakdownRow({
  label,
  value,
  variant = 'item',
  markerColor,
}: PriceBreakdownRowProps) {
  const isItem = variant === 'item';
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      {markerColor && (
        <View style={[styles.marker, {backgroundColor: colors[markerColor]}]} />
      )}
      <AppText
        variant={isItem ? 'body' : 'cardTitle'}
        color={isItem ? 'textSecondaryOnLight' : 'textOnLight'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={VALUE_VARIANTS[variant]}
        weight={isItem ? 'medium' : undefined}
        color="textOnLight"
        style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  marker: {width: 8, height: 8, marginRight: -4, borderRadius: radii.pill},
  label: {flex: 1},
  value: {maxWidth: '65%', textAlign: 'right'},
});
