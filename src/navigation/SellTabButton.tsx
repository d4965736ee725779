import {StyleSheet, View} from 'react-native';
import type {IconName} from '../components/Icon';
import {IconCircle} from '../components/IconCircle';
import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';

interface SellTabButtonProps {
  icon: IconName;
  isSelected: boolean;
}

export function SellTabButton({icon, isSelected}: SellTabButtonProps) {
  return (
    <View style={styles.ring}>
      <IconCircle
        icon={icon}
        diameter={52}
        color={isSelected ? 'background' : 'textPrimary'}
        backgroundColor={isSelected ? 'accent' : 'background'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    marginTop: -17,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceLight,
  },
});
