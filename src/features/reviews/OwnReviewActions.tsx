import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {reviewsApi} from '../../api/reviewsApi';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {showToast} from '../../components/showToast';
import {TextLink} from '../../components/TextLink';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';

interface OwnReviewActionsProps {
  review: Schemas['Review'];
}

export function OwnReviewActions({review}: OwnReviewActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [deleteReview] = reviewsApi.useDeleteReviewMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const {error} = await deleteReview(review.id);
    setIsConfirming(false);
    showToast(
      error ? 'error' : 'success',
      error ? getErrorMessage(error) : t('reviews.deleted'),
    );
  }

  return (
    <>
      <TextLink
        label={t('reviews.edit')}
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('WriteReview', {modelId: review.modelId})
        }
      />
      <TextLink
        label={t('reviews.delete')}
        color="danger"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('reviews.deleteTitle')}
        message={t('reviews.deleteMessage')}
        confirmLabel={t('reviews.deleteConfirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
