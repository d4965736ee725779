import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {spacing} from '../../theme/metrics';
import {STAR_VALUES} from './starValues';

interface ReviewSummaryCardProps {
  summary: Schemas['ReviewSummary'];
}

export function ReviewSummaryCard({
  summary: {averageStars, reviewCount, starCounts},
}: ReviewSummaryCardProps) {
  const {t} = useTranslation();
  if (averageStars === null) {
    return (
      <Card>
        <AppText weight="semiBold">{t('reviews.emptyTitle')}</AppText>
        <AppText color="textSecondary">{t('reviews.emptyMessage')}</AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View accessible style={styles.average}>
        <AppText variant="result">{averageStars.toFixed(1)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('model.reviewCount', {count: reviewCount})}
        </AppText>
      </View>
      <View style={styles.distribution}>
        {STAR_VALUES.map(stars => (
          <View key={stars} style={styles.row}>
            <AppText
              aria-hidden
              variant="caption"
              color="textSecondary"
              style={styles.digit}>
              {stars}
            </AppText>
            <ProgressBar
              progress={(starCounts[stars - 1] ?? 0) / reviewCount}
              label={t('reviews.stars', {count: stars})}
              style={styles.bar}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.gutter},
  average: {alignItems: 'center'},
  distribution: {flex: 1, flexDirection: 'column-reverse'},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  digit: {minWidth: 10, textAlign: 'center'},
  bar: {flex: 1},
});
