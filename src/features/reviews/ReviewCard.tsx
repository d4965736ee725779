import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {OfflineNotice} from '../../components/OfflineNotice';
import {TextLink} from '../../components/TextLink';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {ReportSheet} from '../reports/ReportSheet';
import {useRequireSignIn} from '../signIn/useRequireSignIn';
import {OwnReviewActions} from './OwnReviewActions';
import {StarRow} from './StarRow';

interface ReviewCardProps {
  review: Schemas['Review'];
  /** Replaces the author's avatar and name. */
  heading?: ReactNode;
}

export function ReviewCard({review, heading}: ReviewCardProps) {
  const {t} = useTranslation();
  const {formatRelativeDay} = useFormat();
  const requireSignIn = useRequireSignIn();
  const [isReporting, setIsReporting] = useState(false);

  return (
    <Card style={styles.card}>
      {heading ?? (
        <View style={styles.row}>
          <Avatar
            name={review.displayName}
            size={32}
            tone={review.isOwn ? 'accent' : 'raised'}
          />
          <AppText weight="semiBold" numberOfLines={1} style={styles.fill}>
            {review.isOwn
              ? t('reviews.yourReview')
              : review.displayName || t('reviews.unnamedAuthor')}
          </AppText>
          <StarRow stars={review.stars} />
        </View>
      )}
      <AppText>{review.text}</AppText>
      <View style={[styles.row, styles.footer]}>
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {formatRelativeDay(review.createdAt)}
        </AppText>
        {review.isOwn ? (
          <OwnReviewActions review={review} />
        ) : (
          <TextLink
            icon="flag"
            variant="caption"
            color="textSecondary"
            label={t('reports.report')}
            onPress={async () => setIsReporting(await requireSignIn())}
          />
        )}
      </View>
      {review.isOwn && <OfflineNotice message={t('reviews.changeOffline')} />}
      <ReportSheet
        target={
          isReporting ? {targetType: 'review', targetId: review.id} : undefined
        }
        onClose={() => setIsReporting(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  footer: {marginTop: -spacing.sm},
  fill: {flex: 1},
});
