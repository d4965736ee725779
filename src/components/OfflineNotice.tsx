import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../hooks/useIsOffline';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface OfflineNoticeProps {
  message: string;
}

/** Explains, while the app is offline, why the action beside it is disabled. */
export function OfflineNotice({message}: OfflineNoticeProps) {
  return useIsOffline() ? (
    <View accessible role="alert" style={styles.notice}>
      <Icon name="cloud-off" size={16} color="accent" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: {flexShrink: 1},
});
