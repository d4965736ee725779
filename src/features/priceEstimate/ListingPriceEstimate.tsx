import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import type {ListingProps} from '../listings/detail/ListingProps';
import {PriceEstimateCard} from './PriceEstimateCard';

export function ListingPriceEstimate({listing}: ListingProps) {
  const {t} = useTranslation();
  if (!listing.priceEstimate) {
    return null;
  }
  return (
    <PriceEstimateCard
      estimate={listing.priceEstimate}
      vehicleType={listing.vehicleType}
      price={listing.price}
      label={listing.priceLabel}>
      {listing.priceLabel === 'unusuallyLow' && (
        <AppText variant="caption" color="danger">
          {t(`priceEstimate.caution.${listing.isOwner ? 'seller' : 'buyer'}`)}
        </AppText>
      )}
    </PriceEstimateCard>
  );
}
