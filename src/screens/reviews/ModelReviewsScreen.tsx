import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {catalogueApi} from '../../api/catalogueApi';
import {reviewsApi} from '../../api/reviewsApi';
import {BottomActionBar} from '../../components/BottomActionBar';
import {Button} from '../../components/Button';
import {OfflineNotice} from '../../components/OfflineNotice';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ReadingColumn} from '../../components/ReadingColumn';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SkeletonRows} from '../../components/SkeletonRows';
import {ReviewCard} from '../../features/reviews/ReviewCard';
import {ReviewSummaryCard} from '../../features/reviews/ReviewSummaryCard';
import {useWriteReview} from '../../features/reviews/useWriteReview';
import {useCachedList} from '../../hooks/useCachedList';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useIsOffline} from '../../hooks/useIsOffline';
import type {ScreenProps} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';

export function ModelReviewsScreen({
  route,
  navigation,
}: ScreenProps<'ModelReviews'>) {
  const {t} = useTranslation();
  const {modelId} = route.params;
  const isOffline = useIsOffline();
  const writeReview = useWriteReview(modelId);
  const reviews = useCachedList(reviewsApi.endpoints.listModelReviews, modelId);
  const {data: model} = useCachedQuery(
    catalogueApi.endpoints.getModel,
    modelId,
  );

  return (
    <Screen>
      <ScreenHeader
        title={
          model
            ? t('reviews.titleOfModel', {name: model.name})
            : t('reviews.title')
        }
        onBack={navigation.goBack}
      />
      <QueryOfflineBanner query={reviews} />
      <ReadingColumn>
        <PagedList
          list={reviews}
          renderItem={({item}) => <ReviewCard review={item} />}
          ListHeaderComponent={
            model && (
              <View style={styles.summary}>
                <ReviewSummaryCard summary={model.reviewSummary} />
              </View>
            )
          }
          skeleton={<SkeletonRows photoPosition="none" />}
          errorTitle={t('reviews.errorTitle')}
          emptyState={{
            icon: 'star-border',
            title: t('reviews.emptyTitle'),
            message: t('reviews.emptyMessage'),
          }}
        />
      </ReadingColumn>
      {model && model.status !== 'upcoming' && (
        <BottomActionBar>
          <View>
            <OfflineNotice message={t('reviews.writeOffline')} />
            <Button
              label={t('reviews.write')}
              isDisabled={isOffline}
              onPress={writeReview}
            />
          </View>
        </BottomActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {paddingBottom: spacing.sm},
});
