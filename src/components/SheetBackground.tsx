import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';

/** Replaces the library's background, which has an untranslated accessibility label. */
export function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surfaceSheet,
    pointerEvents: 'none',
  },
});
