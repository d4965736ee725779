import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {FormContainer} from '../../../components/FormContainer';
import {OfflineNotice} from '../../../components/OfflineNotice';
import type {ListingFieldName} from '../../../domain/listingForm/ListingFormValues';
import {useAndroidBackButton} from '../../../hooks/useAndroidBackButton';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {spacing} from '../../../theme/metrics';
import {DetailsStep} from './DetailsStep';
import {PhotosStep} from './PhotosStep';
import {StepIndicator} from './StepIndicator';
import type {ListingFormController} from './useListingForm';

/** These are in view when their step is scrolled to its end; the others, to its start. */
const LOWER_FIELDS: ListingFieldName[] = [
  'fuel',
  'owners',
  'city',
  'price',
  'description',
];

interface ListingFormProps {
  controller: ListingFormController;
  submitLabel: string;
  /** Explains why the submit button is disabled offline. */
  offlineMessage: string;
  /** Called once both steps are valid. */
  onSubmit: () => unknown;
  /** Shown above the fields of both steps. */
  header?: ReactNode;
  /** Shown below the fields of both steps. */
  footer?: ReactNode;
  isAboveTabBar?: boolean;
}

export function ListingForm({
  controller,
  submitLabel,
  offlineMessage,
  onSubmit,
  header,
  footer,
  isAboveTabBar = false,
}: ListingFormProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<ScrollView>(null);
  const {form, selection, uploads, position, showStep, isSubmitting} =
    controller;
  const isDetailsStep = position.step === 'details';

  useEffect(() => {
    const {invalidField} = position;
    // One frame later, the step and its error messages have been laid out.
    const frame = requestAnimationFrame(() =>
      invalidField && LOWER_FIELDS.includes(invalidField)
        ? scrollViewRef.current?.scrollToEnd()
        : scrollViewRef.current?.scrollTo({y: 0, animated: !!invalidField}),
    );
    return () => cancelAnimationFrame(frame);
  }, [position]);

  function finishStep(): Promise<unknown> {
    Keyboard.dismiss();
    return controller.validateSteps(
      isDetailsStep ? () => showStep('photos') : onSubmit,
    );
  }

  function returnToDetails(): void {
    if (!isSubmitting) {
      showStep('details');
    }
  }

  return (
    <FormProvider {...form}>
      <StepIndicator step={position.step} />
      <FormContainer
        scrollViewRef={scrollViewRef}
        footer={
          <View style={isAboveTabBar && styles.raisedAction}>
            {!isDetailsStep && <OfflineNotice message={offlineMessage} />}
            <Button
              label={isDetailsStep ? t('sell.next') : submitLabel}
              isLoading={isSubmitting}
              isDisabled={
                !isDetailsStep && (isOffline || selection.pendingCount > 0)
              }
              onPress={finishStep}
            />
          </View>
        }>
        <View style={[styles.content, isSubmitting && styles.locked]}>
          {header}
          {isDetailsStep ? (
            <DetailsStep />
          ) : (
            <PhotosStep
              selection={selection}
              uploads={uploads}
              onEditDetails={returnToDetails}
            />
          )}
          {footer}
        </View>
      </FormContainer>
      {isFocused && !isDetailsStep && (
        <BackButtonHandler onPress={returnToDetails} />
      )}
    </FormProvider>
  );
}

function BackButtonHandler({onPress}: {onPress: () => void}) {
  useAndroidBackButton(onPress);
  return null;
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
  locked: {pointerEvents: 'none'},
  // Clears the Sell button, which rises above the tab bar.
  raisedAction: {paddingBottom: spacing.md},
});
