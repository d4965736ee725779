import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import type {ListingProps} from './ListingProps';
import {NoticeCard} from './NoticeCard';

const APPEARANCES = {
  live: {icon: 'check-circle', color: 'success'},
  pending: {icon: 'hourglass-top', color: 'warning'},
  rejected: {icon: 'error', color: 'danger'},
  sold: {icon: 'sell', color: 'textPrimary'},
  expired: {icon: 'event-busy', color: 'textPrimary'},
} as const;

/** The seller always sees the status; a buyer only when the listing has ended. */
export function ListingStatusNotice({listing}: ListingProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {status, isOwner, expiresAt, rejectionReason} = listing;

  if (isOwner) {
    return (
      <NoticeCard
        {...APPEARANCES[status]}
        title={t(`listings.ownerNotice.${status}.title`)}
        message={t(`listings.ownerNotice.${status}.message`, {
          date: expiresAt ? formatDate(expiresAt) : '',
          reason: rejectionReason ?? '',
        })}
      />
    );
  }
  return status === 'sold' || status === 'expired' ? (
    <NoticeCard
      {...APPEARANCES[status]}
      title={t(`listings.buyerNotice.${status}.title`)}
      message={t(`listings.buyerNotice.${status}.message`)}
    />
  ) : null;
}
