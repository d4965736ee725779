import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {Badge, type BadgeTone} from '../../components/Badge';

interface ListingStatusBadgeProps {
  status: Schemas['ListingStatus'];
}

const TONES: Record<Schemas['ListingStatus'], BadgeTone> = {
  pending: 'warning',
  live: 'success',
  sold: 'neutral',
  rejected: 'danger',
  expired: 'neutral',
};

export function ListingStatusBadge({status}: ListingStatusBadgeProps) {
  const {t} = useTranslation();
  return (
    <Badge label={t(`vehicle.listingStatus.${status}`)} tone={TONES[status]} />
  );
}
