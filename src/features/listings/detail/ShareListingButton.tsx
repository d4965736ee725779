import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {showToast} from '../../../components/showToast';
import {useServices} from '../../../hooks/useServices';
import {useListingLabels} from '../useListingLabels';
import type {ListingProps} from './ListingProps';

interface ShareListingButtonProps extends ListingProps {
  variant: 'overlay' | 'plain';
}

export function ShareListingButton({
  listing,
  variant,
}: ShareListingButtonProps) {
  const {t} = useTranslation();
  const {shareSheet} = useServices().device;
  const {title, shortPrice, cityName} = useListingLabels(listing);

  function shareListing(): void {
    const message = t('listings.detail.shareMessage', {
      title,
      price: shortPrice,
      city: cityName,
    });
    shareSheet
      .shareLink({url: listing.shareUrl, message})
      .catch(() => showToast('error', t('listings.detail.shareFailed')));
  }

  return listing.status === 'live' ? (
    <IconButton
      icon="share"
      variant={variant}
      label={t('listings.detail.share')}
      onPress={shareListing}
    />
  ) : null;
}
