import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import {colors, type ColorName} from '../theme/colors';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({name, size = 24, color = 'textPrimary'}: IconProps) {
  return (
    <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />
  );
}
