import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {feedbackApi} from '../../api/feedbackApi';
import {limits} from '../../api/generated/limits';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormContainer} from '../../components/FormContainer';
import {MessageState} from '../../components/MessageState';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TextField} from '../../components/TextField';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routeTypes';

export function FeedbackScreen({route, navigation}: ScreenProps<'Feedback'>) {
  const {t} = useTranslation();
  const {appVersion} = useServices().device.deviceInfo;
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [createFeedback, {error, isSuccess}] =
    feedbackApi.useCreateFeedbackMutation();
  const {control, handleSubmit, formState} = useForm({
    // A link that repeats the parameter delivers an array.
    defaultValues: {text: String(route.params?.text ?? '')},
  });
  const {field, fieldState} = useController({
    control,
    name: 'text',
    rules: {validate: text => text.trim() !== '' || t('feedback.required')},
  });

  return (
    <Screen>
      <ScreenHeader title={t('feedback.title')} onBack={navigation.goBack} />
      {isSuccess ? (
        <MessageState
          icon="mark-email-read"
          title={t('feedback.sent.title')}
          message={t('feedback.sent.message')}
          action={{
            label: t('feedback.sent.action'),
            onPress: navigation.goBack,
          }}
        />
      ) : (
        <FormContainer
          footer={
            <View>
              <OfflineNotice message={t('feedback.offline')} />
              <Button
                label={t('feedback.send')}
                isDisabled={isOffline}
                onPress={handleSubmit(({text}) =>
                  createFeedback({text, appVersion}),
                )}
              />
            </View>
          }>
          <View>
            <AppText role="heading" variant="title">
              {t('feedback.heading')}
            </AppText>
            <AppText color="textSecondary">{t('feedback.intro')}</AppText>
          </View>
          <TextField
            ref={field.ref}
            multiline
            label={t('feedback.label')}
            placeholder={t('feedback.placeholder')}
            hint={t('feedback.versionHint', {appVersion})}
            error={
              fieldState.error?.message ?? (error && getErrorMessage(error))
            }
            maxLength={limits.FeedbackInput.text.maxLength}
            value={field.value}
            onChangeText={field.onChange}
          />
        </FormContainer>
      )}
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !isSuccess}
        title={t('feedback.discard.title')}
        message={t('feedback.discard.message')}
      />
    </Screen>
  );
}
