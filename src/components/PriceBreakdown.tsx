import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';

interface PriceBreakdownProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The white card that holds `PriceBreakdownRow`s and `DashedDivider`s. */
export function PriceBreakdown({children, style}: PriceBreakdownProps) {
  return <View style={[styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: 9,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLight,
  },
});
