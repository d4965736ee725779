import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi} from '../../api/catalogueApi';
import {reviewsApi} from '../../api/reviewsApi';
import {QueryContent} from '../../components/QueryContent';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignedOutState} from '../../features/signIn/SignedOutState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/routeTypes';
import {ReviewForm} from './ReviewForm';
import {ReviewFormSkeleton} from './ReviewFormSkeleton';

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
  const {data: model} = useCachedQuery(
    catalogueApi.endpoints.getModel,
    modelId,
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
          skeleton={<ReviewFormSkeleton />}
          errorTitle={t('reviews.formErrorTitle')}>
          {review => (
            <ReviewForm modelId={modelId} model={model} review={review} />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
