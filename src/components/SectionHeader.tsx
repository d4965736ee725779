import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {TextLink} from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: {label: string; onPress: () => void; isDisabled?: boolean};
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({title, action, style}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <TextLink
          {...action}
          accessibilityLabel={`${action.label}, ${title}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: {flex: 1},
});
