import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {AppText} from './AppText';
import type {Option, OptionValue} from './Option';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Segments have equal widths; in a narrow pane their labels wrap. */
export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight="medium"
                color={isSelected ? 'textOnLight' : 'textSecondary'}
                numberOfLines={2}
                style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 4;

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: INSET,
    borderRadius: radii.thumbnail + 2,
    backgroundColor: colors.surface,
  },
  target: {flex: 1, minHeight: sizes.touchTarget, paddingVertical: INSET},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.thumbnail - 1,
  },
  selected: {backgroundColor: colors.accent},
  label: {textAlign: 'center'},
});
