import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {limits} from '../../api/generated/limits';
import {reviewsApi} from '../../api/reviewsApi';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormContainer} from '../../components/FormContainer';
import {OfflineNotice} from '../../components/OfflineNotice';
import {showToast} from '../../components/showToast';
import {TextField} from '../../components/TextField';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {ModelIdentity} from '../../features/models/ModelIdentity';
import {StarField} from '../../features/reviews/StarField';
import {useRequireSignIn} from '../../features/signIn/useRequireSignIn';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme/metrics';

const {minLength, maxLength} = limits.ReviewInput.text;

interface ReviewFormProps {
  modelId: string;
  /** Undefined until it has loaded; the form works without it. */
  model: Schemas['ModelDetail'] | undefined;
  /** Null writes a new review. */
  review: Schemas['Review'] | null;
}

export function ReviewForm({modelId, model, review}: ReviewFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const [createReview, creation] = reviewsApi.useCreateReviewMutation();
  const [updateReview, update] = reviewsApi.useUpdateReviewMutation();
  const isSaved = creation.isSuccess || update.isSuccess;
  const {control, handleSubmit, formState} = useForm<Schemas['ReviewInput']>({
    defaultValues: {stars: review?.stars ?? 0, text: review?.text ?? ''},
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveReview(input: Schemas['ReviewInput']): Promise<void> {
    if (await requireSignIn()) {
      const {error} = await (review
        ? updateReview({reviewId: review.id, input})
        : createReview({modelId, input}));
      showToast(
        error ? 'error' : 'success',
        error ? getErrorMessage(error) : t('reviews.saved'),
      );
    }
  }

  return (
    <FormContainer
      footer={
        <View>
          <OfflineNotice message={t('reviews.offline')} />
          <Button
            label={t(review ? 'reviews.save' : 'reviews.post')}
            isDisabled={isOffline}
            onPress={handleSubmit(saveReview)}
          />
        </View>
      }>
      {model && (
        <Card padding={spacing.sm}>
          <ModelIdentity model={model} />
        </Card>
      )}
      <Controller
        control={control}
        name="stars"
        rules={{
          min: {
            value: limits.ReviewInput.stars.minimum,
            message: t('reviews.starsRequired'),
          },
        }}
        render={({field, fieldState}) => (
          <StarField
            label={t('reviews.starsLabel')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="text"
        rules={{
          validate: text =>
            text.trim().length >= minLength ||
            t('reviews.textTooShort', {minLength}),
        }}
        render={({field, fieldState}) => (
          <TextField
            multiline
            ref={field.ref}
            label={t('reviews.textLabel')}
            placeholder={t('reviews.textPlaceholder')}
            hint={t('reviews.textHint')}
            maxLength={maxLength}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !isSaved}
        title={t('reviews.discardTitle')}
        message={t('reviews.discardMessage')}
      />
    </FormContainer>
  );
}
