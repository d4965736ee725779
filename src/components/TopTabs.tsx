import {ScrollView, StyleSheet} from 'react-native';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {Option, OptionValue} from './Option';
import {Touchable} from './Touchable';

interface TopTabsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs fill the width, and scroll when their labels do not fit. */
export function TopTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: TopTabsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              weight="medium"
              color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  content: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: {borderBottomColor: colors.accent},
});
