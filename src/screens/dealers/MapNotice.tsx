import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {MessageStateProps} from '../../components/MessageState';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';

export interface MapNoticeProps {
  title: string;
  message?: string;
  action?: MessageStateProps['action'];
  isLoading?: boolean;
}

/** The loading, empty or error state, as a card that floats over the map. */
export function MapNotice({title, message, action, isLoading}: MapNoticeProps) {
  if (isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={title}
        style={styles.pill}>
        <ActivityIndicator color={colors.accent} />
        <AppText>{title}</AppText>
      </View>
    );
  }
  return (
    <View aria-live="polite" style={styles.card}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      {action && <Button {...action} size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  card: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  action: {marginTop: spacing.sm},
});
