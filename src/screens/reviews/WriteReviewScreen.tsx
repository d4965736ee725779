import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {reviewsApi} from '../../api/reviewsApi';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SkeletonRows} from '../../components/SkeletonRows';
import {SignedOutState} from '../../features/signIn/SignedOutState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {ReviewForm} from './ReviewForm';

/** Edits the user's review of the model if there is one, and otherwise starts one. */
export function WriteReviewScreen({
  route,
  navigation,
}: ScreenProps<'WriteReview'>) {
  const {t} = useTranslation();
  const {modelId} = route.params;
  const isGuest = useCurrentUser() === null;
  const ownReview = useCachedQuery(
    reviewsApi.endpoints.findOwnReview,
    modelId,
    {skip: isGuest, isPersisted: false},
  );
  // Held here, so that a refetch or an expired session cannot unmount the typed text.
  const [initialReview, setInitialReview] = useState<
    Schemas['Review'] | null
  >();
  if (initialReview === undefined && ownReview.data !== undefined) {
    setInitialReview(ownReview.data);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(initialReview ? 'reviews.editTitle' : 'reviews.write')}
        onBack={navigation.goBack}
      />
      {isGuest && initialReview === undefined ? (
        <SignedOutState
          icon="star-border"
          message={t('reviews.signInToWrite')}
        />
      ) : (
        <QueryContent
          query={{...ownReview, data: initialReview}}
          skeleton={<SkeletonRows photoPosition="none" rowCount={2} />}
          errorTitle={t('reviews.formErrorTitle')}>
          {review => <ReviewForm modelId={modelId} review={review} />}
        </QueryContent>
      )}
    </Screen>
  );
}
