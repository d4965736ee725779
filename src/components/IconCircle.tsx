import {StyleSheet, View} from 'react-native';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {Icon, type IconName} from './Icon';

interface IconCircleProps {
  icon: IconName;
  diameter?: number;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconCircle({
  icon,
  diameter = sizes.touchTarget,
  color = 'accent',
  backgroundColor = 'surfaceRaised',
}: IconCircleProps) {
  return (
    <View
      style={[
        styles.circle,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[backgroundColor],
        },
      ]}>
      <Icon name={icon} size={Math.round(diameter * 0.52)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
