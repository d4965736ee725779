import {useState} from 'react';
import {apiClient} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';
import {useStaffAction} from '../data/useStaffAction';
import {BottomBar} from '../layout/BottomBar';
import {MapModelDialog} from './MapModelDialog';
import {ReasonDialog} from './ReasonDialog';
import {ShortcutButton} from './ShortcutButton';

export function ModerationActions({
  listing,
}: {
  listing: Schemas['StaffListing'];
}) {
  const [dialogName, setDialogName] = useState<
    'reject' | 'takeDown' | 'mapModel'
  >();
  const params = {path: {id: listing.id}};
  const expectedVersion = listing.version;
  const approval = useStaffAction(
    () =>
      apiClient.POST('/staff/listings/{id}/approve', {
        params,
        body: {expectedVersion},
      }),
    'Approved. The listing is live.',
  );
  const closeDialog = () => setDialogName(undefined);

  return (
    <BottomBar
      sx={{
        justifyContent: 'flex-end',
        '&:empty': {display: 'none'},
      }}>
      {listing.modelId === null && (
        <ShortcutButton
          shortcutKey="m"
          size="large"
          onClick={() => setDialogName('mapModel')}>
          Map model
        </ShortcutButton>
      )}
      {listing.status === 'live' && (
        <ShortcutButton
          shortcutKey="t"
          size="large"
          color="error"
          onClick={() => setDialogName('takeDown')}>
          Take down
        </ShortcutButton>
      )}
      {listing.status === 'pending' && (
        <>
          <ShortcutButton
            shortcutKey="r"
            size="large"
            color="error"
            disabled={approval.isPending}
            onClick={() => setDialogName('reject')}>
            Reject
          </ShortcutButton>
          <ShortcutButton
            shortcutKey="a"
            size="large"
            variant="contained"
            color="secondary"
            loading={approval.isPending}
            onClick={approval.mutate}>
            Approve
          </ShortcutButton>
        </>
      )}
      {dialogName === 'reject' && (
        <ReasonDialog
          actionLabel="Reject"
          successMessage="Rejected. The seller can edit and resubmit."
          sendReason={reason =>
            apiClient.POST('/staff/listings/{id}/reject', {
              params,
              body: {expectedVersion, reason},
            })
          }
          onClose={closeDialog}
        />
      )}
      {dialogName === 'takeDown' && (
        <ReasonDialog
          actionLabel="Take down"
          successMessage="Taken down. Buyers no longer see it."
          sendReason={reason =>
            apiClient.POST('/staff/listings/{id}/take-down', {
              params,
              body: {reason},
            })
          }
          onClose={closeDialog}
        />
      )}
      {dialogName === 'mapModel' && (
        <MapModelDialog listing={listing} onClose={closeDialog} />
      )}
    </BottomBar>
  );
}
