import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  hasDropdownArrow?: boolean;
  /** Adds a clear button while the chip is selected. */
  onClear?: () => void;
  /** Takes a share of its row's free width, in place of fixed padding. */
  isStretched?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasDropdownArrow = false,
  onClear,
  isStretched = false,
  role = 'button',
}: ChipProps) {
  const {t} = useTranslation();
  const color = isSelected ? 'textOnLight' : 'textPrimary';
  const isClearable = isSelected && onClear !== undefined;
  const selectionState =
    role === 'button'
      ? {'aria-selected': isSelected}
      : {'aria-checked': isSelected};

  return (
    <View style={[styles.chip, isStretched && styles.stretchedChip]}>
      <Touchable
        role={role}
        aria-label={label}
        {...selectionState}
        onPress={() => onPress()}
        style={styles.target}>
        <View
          style={[
            styles.pill,
            isStretched && styles.stretchedPill,
            isSelected && styles.selectedPill,
            isClearable && styles.clearablePill,
          ]}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <AppText
            variant="label"
            color={color}
            numberOfLines={1}
            style={styles.label}>
            {label}
          </AppText>
          {hasDropdownArrow && !isClearable && (
            <Icon name="expand-more" size={16} color={color} />
          )}
        </View>
      </Touchable>
      {isClearable && (
        <Touchable
          aria-label={t('common.clearFilter', {label})}
          onPress={() => onClear()}
          style={styles.clearButton}>
          <Icon name="close" size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: 280},
  stretchedChip: {flexGrow: 1, maxWidth: '50%'},
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  stretchedPill: {paddingHorizontal: 8},
  selectedPill: {backgroundColor: colors.accent},
  clearablePill: {paddingRight: 36},
  label: {flexShrink: 1},
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
