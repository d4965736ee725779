import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../theme/colors';

const SIZE = 92;
const STROKE_WIDTH = 15;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface InterestChartProps {
  /** Interest as a fraction of the total payable. Null draws an empty ring. */
  interestRatio: number | null;
}

export function InterestChart({interestRatio}: InterestChartProps) {
  const {t} = useTranslation();
  if (interestRatio === null) {
    return (
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.dividerOnLight} />
      </Svg>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('emi.chart', {percent: Math.round(interestRatio * 100)})}
      style={styles.chart}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.accent} />
        <Circle
          {...RING}
          stroke={colors.background}
          strokeDasharray={[(1 - interestRatio) * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle's stroke starts at three o'clock.
  chart: {transform: [{rotate: '-90deg'}]},
});
