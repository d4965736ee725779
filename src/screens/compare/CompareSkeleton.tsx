import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Skeleton} from '../../components/Skeleton';
import {MAX_COMPARED_COUNT} from '../../store/compareSlice';
import {radii, spacing} from '../../theme/metrics';
import {compareStyles} from './compareStyles';

export function CompareSkeleton() {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[compareStyles.page, styles.page]}>
      <View style={compareStyles.columns}>
        {Array.from({length: MAX_COMPARED_COUNT}, (_, index) => (
          <Skeleton
            key={index}
            height={140}
            borderRadius={radii.card}
            style={compareStyles.column}
          />
        ))}
      </View>
      <Skeleton width="50%" height={16} />
      <Skeleton height={260} borderRadius={radii.card} />
      <Skeleton height={50} borderRadius={radii.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {gap: spacing.gutter},
});
