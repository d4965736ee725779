import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DateInput} from '../domain/indiaCalendar';
import {useFormat} from '../hooks/useFormat';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface OfflineBannerProps {
  /** When the data on screen was fetched. */
  fetchedAt?: DateInput;
}

const REFRESH_INTERVAL_MS = 60_000;

export function OfflineBanner({fetchedAt}: OfflineBannerProps) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormat();
  const [, refreshAge] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(refreshAge, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function describeAge(instant: DateInput): string {
    // "Just now" and "Yesterday" are capitalised for use on their own.
    const time = formatRelativeTime(instant).replace(/^./, letter =>
      letter.toLowerCase(),
    );
    return t('common.updated', {time});
  }

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={18} color="accent" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        <AppText variant="caption" weight="semiBold">
          {t('common.offline')}
        </AppText>
        {fetchedAt !== undefined && ` · ${describeAge(fetchedAt)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    backgroundColor: colors.surfaceRaised,
  },
  text: {flex: 1},
});
