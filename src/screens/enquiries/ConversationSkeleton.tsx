import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {radii, spacing} from '../../theme/metrics';

export function ConversationSkeleton() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}>
      <Skeleton height={65} borderRadius={radii.card} />
      <Skeleton
        width="70%"
        height={70}
        borderRadius={radii.card}
        style={styles.ownMessage}
      />
      <Skeleton width="60%" height={55} borderRadius={radii.card} />
      <Skeleton
        width="45%"
        height={55}
        borderRadius={radii.card}
        style={styles.ownMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  ownMessage: {alignSelf: 'flex-end'},
});
