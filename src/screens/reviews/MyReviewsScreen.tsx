import {useTranslation} from 'react-i18next';
import {reviewsApi} from '../../api/reviewsApi';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ReadingColumn} from '../../components/ReadingColumn';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ReviewCard} from '../../features/reviews/ReviewCard';
import {SignedOutState} from '../../features/signIn/SignedOutState';
import {useCachedList} from '../../hooks/useCachedList';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {ReviewedModelRow} from './ReviewedModelRow';

export function MyReviewsScreen({navigation}: ScreenProps<'MyReviews'>) {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const reviews = useCachedList(
    reviewsApi.endpoints.listOwnReviews,
    undefined,
    {skip: !user},
  );

  return (
    <Screen>
      <ScreenHeader title={t('reviews.myReviews')} onBack={navigation.goBack} />
      <QueryOfflineBanner query={reviews} />
      <ReadingColumn>
        {user ? (
          <PagedList
            list={reviews}
            renderItem={({item}) => (
              <ReviewCard
                review={item}
                heading={<ReviewedModelRow review={item} />}
              />
            )}
            errorTitle={t('reviews.errorTitle')}
            emptyState={{
              icon: 'star-border',
              title: t('reviews.emptyTitle'),
              message: t('reviews.ownEmptyMessage'),
              action: {
                label: t('model.browseModels'),
                onPress: () => navigation.popTo('Tabs', {screen: 'Research'}),
              },
            }}
          />
        ) : (
          <SignedOutState
            icon="star-border"
            message={t('reviews.signedOutMessage')}
          />
        )}
      </ReadingColumn>
    </Screen>
  );
}
