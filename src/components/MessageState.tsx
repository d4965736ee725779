import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';

export interface MessageStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => unknown};
}

/** The empty and error state. It centres itself in the free space. */
export function MessageState({
  icon,
  title,
  message,
  action,
}: MessageStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.outerCircle}>
        <IconCircle icon={icon} diameter={104} />
      </View>
      <AppText role="heading" variant="section" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Button
          {...action}
          variant="outline"
          size="small"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.gutter,
    paddingBottom: 2 * spacing.lg,
  },
  outerCircle: {
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: {maxWidth: 320, textAlign: 'center'},
  action: {marginTop: spacing.md, paddingHorizontal: 25},
});
