import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/apiTypes';
import {ownListingsApi} from '../../../api/ownListingsApi';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {showToast} from '../../../components/showToast';
import {formatListingTitle} from '../../../domain/formatListingTitle';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {MarkSoldSheet} from './MarkSoldSheet';
import type {ListingAction} from './OwnListingActions';

type OwnListing = Schemas['OwnListing'];

interface ListingActions {
  startAction: (action: ListingAction, listing: OwnListing) => unknown;
  /** The open confirmation, if any. Render it outside the list, which recycles rows. */
  confirmation: ReactNode;
}

export function useListingActions(): ListingActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const [markSold] = ownListingsApi.useMarkListingSoldMutation();
  const [renew] = ownListingsApi.useRenewListingMutation();
  const [deleteListing] = ownListingsApi.useDeleteListingMutation();
  const [pending, setPending] = useState<{
    action: 'markSold' | 'delete';
    listing: OwnListing;
  }>();

  async function sendRequest(
    action: 'markSold' | 'renew' | 'delete',
    {id}: OwnListing,
  ): Promise<void> {
    const {error} = await {markSold, renew, delete: deleteListing}[action](id);
    // A toast cannot show above a native dialog, so a failure also closes it.
    setPending(undefined);
    if (error) {
      showToast('error', getErrorMessage(error));
    } else {
      showToast('success', t(`sell.mine.done.${action}`));
    }
  }

  function startAction(action: ListingAction, listing: OwnListing): unknown {
    switch (action) {
      case 'edit':
      case 'resubmit':
        return navigation.navigate('EditListing', {listingId: listing.id});
      case 'renew':
        return sendRequest(action, listing);
      case 'markSold':
      case 'delete':
        return setPending({action, listing});
    }
  }

  const confirmation = (
    <>
      {pending?.action === 'markSold' && (
        <MarkSoldSheet
          listing={pending.listing}
          onConfirm={() => sendRequest('markSold', pending.listing)}
          onClose={() => setPending(undefined)}
        />
      )}
      {pending?.action === 'delete' && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('sell.deletion.title')}
          message={t('sell.deletion.message', {
            title: formatListingTitle(pending.listing),
          })}
          confirmLabel={t('sell.deletion.confirm')}
          onConfirm={() => sendRequest('delete', pending.listing)}
          onCancel={() => setPending(undefined)}
        />
      )}
    </>
  );
  return {startAction, confirmation};
}
