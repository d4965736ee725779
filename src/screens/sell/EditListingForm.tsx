import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {ownListingsApi} from '../../api/ownListingsApi';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Icon} from '../../components/Icon';
import {showToast} from '../../components/showToast';
import {UnsavedChangesGuard} from '../../components/UnsavedChangesGuard';
import {createValuesFromListing} from '../../domain/listingForm/createFormValues';
import {hasFormChanges} from '../../domain/listingForm/hasFormChanges';
import type {ListingFormValues} from '../../domain/listingForm/ListingFormValues';
import {PHOTO_DIRECTORIES} from '../../domain/listingForm/photoDirectories';
import {useRequireSignIn} from '../../features/signIn/useRequireSignIn';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../theme/metrics';
import {ListingForm} from './form/ListingForm';
import {useListingForm} from './form/useListingForm';

interface EditListingFormProps {
  listing: Schemas['ListingDetail'];
  /** Can differ from `listing.status` when the form opened on cached data. */
  currentStatus: Schemas['ListingStatus'];
}

export function EditListingForm({
  listing,
  currentStatus,
}: EditListingFormProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const {fileSystem} = useServices().device;
  const [updateListing, {isSuccess: isSaved}] =
    ownListingsApi.useUpdateListingMutation();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const initialValues = createValuesFromListing(listing);
  const controller = useListingForm({
    initialValues,
    initialStep: 'details',
    photoDirectory: PHOTO_DIRECTORIES.edit,
  });
  const hasChanges = useWatch({
    control: controller.form.control,
    compute: (values: ListingFormValues) =>
      hasFormChanges(values, initialValues),
  });

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
  useEffect(
    () => () => {
      fileSystem.removePath(
        `${fileSystem.documentDirectory}/${PHOTO_DIRECTORIES.edit}`,
      );
    },
    [fileSystem],
  );

  function requestSave(): void {
    if (!hasChanges) {
      showToast('info', t('sell.edit.unchanged'));
      navigation.goBack();
    } else if (currentStatus === 'pending') {
      saveChanges();
    } else {
      setIsWarningOpen(true);
    }
  }

  async function saveChanges(): Promise<void> {
    if (await requireSignIn()) {
      await controller.submitListing(async content => {
        await updateListing({...content, id: listing.id}).unwrap();
        showToast('success', t('sell.edit.saved'));
      });
    }
  }

  return (
    <>
      <ListingForm
        controller={controller}
        submitLabel={t('sell.edit.save')}
        offlineMessage={t('sell.edit.offline')}
        onSubmit={requestSave}
        header={
          <Card padding={spacing.sm} style={styles.notice}>
            <Icon
              name="info-outline"
              size={20}
              color={listing.rejectionReason ? 'danger' : 'accent'}
            />
            <AppText variant="caption" style={styles.noticeText}>
              {listing.rejectionReason
                ? t('sell.edit.rejectionNotice', {
                    reason: listing.rejectionReason,
                  })
                : t('sell.edit.notice')}
            </AppText>
          </Card>
        }
      />
      <ConfirmDialog
        isOpen={isWarningOpen}
        title={t('sell.edit.warningTitle')}
        message={t('sell.edit.warningMessage')}
        confirmLabel={t('sell.edit.confirm')}
        onConfirm={() => {
          setIsWarningOpen(false);
          saveChanges();
        }}
        onCancel={() => setIsWarningOpen(false)}
      />
      <UnsavedChangesGuard
        hasChanges={hasChanges && !isSaved}
        title={t('sell.edit.leaveTitle')}
        message={t('sell.edit.leaveMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  noticeText: {flex: 1},
});
