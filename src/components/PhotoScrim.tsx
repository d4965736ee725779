import {useId} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors, type ColorName} from '../theme/colors';

interface PhotoScrimProps {
  /** The edge of the parent at which the gradient is opaque. */
  edge?: 'top' | 'bottom';
  height?: DimensionValue;
  color?: ColorName;
}

/** A gradient that keeps text over a photo legible. */
export function PhotoScrim({
  edge = 'bottom',
  height = '55%',
  color = 'surface',
}: PhotoScrimProps) {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View style={[styles.scrim, styles[edge], {height}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            x2={0}
            y1={isTop ? 1 : 0}
            y2={isTop ? 0 : 1}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0} />
            <Stop offset={0.55} stopColor={colors[color]} stopOpacity={0.7} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  top: {top: 0},
  bottom: {bottom: 0},
});
