import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {TextLink} from '../../components/TextLink';
import {useRequireSignIn} from '../../features/signIn/useRequireSignIn';
import {draftCleared} from '../../store/sellDraftSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';
import {ListingForm} from './form/ListingForm';
import {publishListing} from './publishListing';
import {useDraftForm} from './useDraftForm';

interface NewListingFormProps {
  onPublished: (listing: Schemas['ListingDetail']) => void;
}

export function NewListingForm({onPublished}: NewListingFormProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const hasDraft = useAppSelector(state => state.sellDraft.draft !== null);
  const hasWriteFailed = useAppSelector(
    state => state.storageStatus.hasWriteFailed,
  );
  const {draftId, controller} = useDraftForm();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  async function publishDraft(): Promise<void> {
    if (await requireSignIn({submitLabel: t('sell.verifyAndPublish')})) {
      await controller.submitListing(async content => {
        onPublished(await dispatch(publishListing({...content, id: draftId})));
        dispatch(draftCleared());
      });
    }
  }

  return (
    <>
      <ListingForm
        isAboveTabBar
        controller={controller}
        submitLabel={t('sell.publish')}
        offlineMessage={t('sell.offline')}
        onSubmit={publishDraft}
        footer={
          hasDraft && (
            <View style={styles.draftRow}>
              <AppText
                variant="caption"
                color="textSecondary"
                style={styles.draftText}>
                {t(hasWriteFailed ? 'sell.draft.unsaved' : 'sell.draft.saved')}
              </AppText>
              <TextLink
                variant="label"
                color="danger"
                label={t('sell.draft.discard')}
                onPress={() => setIsDiscardOpen(true)}
              />
            </View>
          )
        }
      />
      <ConfirmDialog
        isDestructive
        isOpen={isDiscardOpen}
        title={t('sell.draft.discardTitle')}
        message={t('sell.draft.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => dispatch(draftCleared())}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  draftRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  draftText: {flex: 1},
});
