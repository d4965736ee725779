import {StyleSheet, Text, type TextProps} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {
  fonts,
  typography,
  type FontWeight,
  type TextVariant,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
});
