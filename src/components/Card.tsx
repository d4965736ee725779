import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Screen readers treat a pressable card as one button: keep other buttons outside it. */
  onPress?: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  tone?: 'surface' | 'raised';
  padding?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isSelected = false,
  tone = 'surface',
  padding = spacing.md,
  style,
}: CardProps) {
  const cardStyle = [styles.card, styles[tone], {padding}, style];
  const content = (
    <>
      {children}
      {isSelected && <View style={styles.outline} />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, overflow: 'hidden'},
  surface: {backgroundColor: colors.surface},
  raised: {backgroundColor: colors.surfaceRaised},
  // An overlay, because a border on the card would shift its content.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
});
