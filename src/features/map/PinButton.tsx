import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {sizes} from '../../theme/metrics';

interface PinButtonProps {
  name: string;
  isSelected: boolean;
  onPress(): void;
}

export function PinButton({name, isSelected, onPress}: PinButtonProps) {
  const iconSize = isSelected ? 48 : 34;
  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.pin,
        // The glyph's tip, not its centre, marks the location.
        {marginBottom: iconSize * 0.8},
      ]}>
      <Icon
        name="location-on"
        size={iconSize}
        color={isSelected ? 'textPrimary' : 'accent'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
