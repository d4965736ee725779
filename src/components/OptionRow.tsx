import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  isSelected,
  onPress,
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}>
      <View style={styles.text}>
        <AppText variant="input" color={isSelected ? 'accent' : 'textPrimary'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        size={20}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  text: {flex: 1},
});
