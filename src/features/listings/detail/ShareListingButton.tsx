import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useShareLink} from '../../../hooks/useShareLink';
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
  const shareLink = useShareLink();
  const {title, shortPrice, cityName} = useListingLabels(listing);

  function shareListing(): void {
    const message = t('listings.detail.shareMessage', {
      title,
      price: shortPrice,
      city: cityName,
    });
    shareLink({url: listing.shareUrl, message});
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
