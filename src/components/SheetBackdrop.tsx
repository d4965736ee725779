import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {colors} from '../theme/colors';

interface SheetBackdropProps {
  /** -1 while the sheet is closed and 0 while it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

/** Unlike the library's backdrop, it leaves the decision to close to `onPress`. */
export function SheetBackdrop({animatedIndex, onPress}: SheetBackdropProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
});
