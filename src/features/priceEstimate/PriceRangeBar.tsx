import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {
  getRangePosition,
  RANGE_END,
  RANGE_START,
} from '../../domain/getRangePosition';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';

const MARKER_SIZE = 18;
const TRACK_HEIGHT = 7;

interface PriceRangeBarProps {
  estimate: Schemas['PriceEstimate'];
  price: number | null;
}

/** Hidden from screen readers: the card's text gives the same facts. */
export function PriceRangeBar({estimate, price}: PriceRangeBarProps) {
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track} />
      <View style={styles.range} />
      {price !== null && (
        <View
          style={[
            styles.marker,
            {left: `${getRangePosition(price, estimate) * 100}%`},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the marker inside the card at either end.
  container: {
    height: MARKER_SIZE,
    justifyContent: 'center',
    marginHorizontal: MARKER_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
    opacity: 0.25,
  },
  range: {
    position: 'absolute',
    left: `${RANGE_START * 100}%`,
    right: `${(1 - RANGE_END) * 100}%`,
    height: TRACK_HEIGHT,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
});
