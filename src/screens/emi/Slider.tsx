import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useContainerWidth} from '../../hooks/useContainerWidth';
import {colors} from '../../theme/colors';
import {radii, sizes} from '../../theme/metrics';

const THUMB_SIZE = 22;
/** A drag belongs to the slider or the scroll view, by the axis that first passes this distance. */
const DRAG_THRESHOLD = 8;

interface SliderProps {
  label: string;
  /** Ascending and evenly spaced on the track; at least two. */
  stops: readonly number[];
  /** While null, the thumb stays at the last value. */
  value: number | null;
  describeValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** The thumb follows a drag on the UI thread; JavaScript runs only when the stop changes. */
export function Slider({
  label,
  stops,
  value,
  describeValue,
  onChange,
}: SliderProps) {
  const {width, onLayout} = useContainerWidth();
  const [shownValue, setShownValue] = useState(value ?? 0);
  if (value !== null && value !== shownValue) {
    setShownValue(value);
  }
  const lastIndex = stops.length - 1;
  const shownIndex = stops.filter(stop => stop < shownValue).length;
  const stopSpacing = Math.max(width - THUMB_SIZE, 1) / lastIndex;
  const draggedIndex = useSharedValue<number | null>(null);

  function selectStop(stop: number | undefined): void {
    if (stop !== undefined) {
      onChange(stop);
    }
  }

  function endDrag(): void {
    draggedIndex.set(null);
  }

  function getIndexAt(x: number): number {
    'worklet';
    return clamp(Math.round((x - THUMB_SIZE / 2) / stopSpacing), 0, lastIndex);
  }

  const pan = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({x}) => {
      'worklet';
      const index = getIndexAt(x);
      if (index !== draggedIndex.get()) {
        draggedIndex.set(index);
        scheduleOnRN(selectStop, stops[index]);
      }
    },
    onDeactivate: () => {
      'worklet';
      // Queued behind the last `selectStop`, so the thumb is not released to a stale value.
      scheduleOnRN(endDrag);
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({x}) => {
      'worklet';
      scheduleOnRN(selectStop, stops[getIndexAt(x)]);
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: (draggedIndex.get() ?? shownIndex) * stopSpacing},
      {scale: draggedIndex.get() === null ? 1 : 1.2},
    ],
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (draggedIndex.get() ?? shownIndex) * stopSpacing}],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={describeValue(shownValue)}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          selectStop(
            nativeEvent.actionName === 'increment'
              ? stops.find(stop => stop > shownValue)
              : stops[shownIndex - 1],
          )
        }
        onLayout={onLayout}
        style={styles.slider}>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {height: sizes.touchTarget, justifyContent: 'center'},
  track: {
    height: 4,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  // Starts to the left of the track and slides in, so that a drag causes no layout.
  fill: {
    width: '100%',
    height: '100%',
    left: '-100%',
    marginLeft: THUMB_SIZE / 2,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
