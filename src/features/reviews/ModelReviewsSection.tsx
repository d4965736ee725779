import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {reviewsApi} from '../../api/reviewsApi';
import {Button} from '../../components/Button';
import {OfflineNotice} from '../../components/OfflineNotice';
import {SectionHeader} from '../../components/SectionHeader';
import {useCachedList} from '../../hooks/useCachedList';
import {useIsOffline} from '../../hooks/useIsOffline';
import {ReviewCard} from './ReviewCard';
import {ReviewSummaryCard} from './ReviewSummaryCard';
import {useWriteReview} from './useWriteReview';

const PREVIEW_COUNT = 2;

interface ModelReviewsSectionProps {
  model: Schemas['ModelDetail'];
  /** False defers the request for the latest reviews, which first paint does not need. */
  isNearViewport: boolean;
}

export function ModelReviewsSection({
  model: {id: modelId, reviewSummary},
  isNearViewport,
}: ModelReviewsSectionProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const writeReview = useWriteReview(modelId);
  const {reviewCount} = reviewSummary;
  const reviews = useCachedList(
    reviewsApi.endpoints.listModelReviews,
    modelId,
    {skip: !isNearViewport || reviewCount === 0},
  );
  const previews = reviews.data?.slice(0, PREVIEW_COUNT) ?? [];

  return (
    <>
      <SectionHeader
        title={t('reviews.title')}
        action={{
          label: t('reviews.write'),
          onPress: writeReview,
          isDisabled: isOffline,
        }}
      />
      <OfflineNotice message={t('reviews.writeOffline')} />
      <ReviewSummaryCard summary={reviewSummary} />
      {previews.map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {reviewCount > previews.length && (
        <Button
          variant="secondary"
          size="small"
          label={t('reviews.readAll')}
          onPress={() => navigation.navigate('ModelReviews', {modelId})}
        />
      )}
    </>
  );
}
