import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {formatListingTitle} from '../../domain/formatListingTitle';
import {useCityName} from '../../hooks/useCityName';
import {useFormat} from '../../hooks/useFormat';

type OwnerCount = 1 | 2 | 3 | 4 | 5;

interface ListingLabels {
  title: string;
  shortPrice: string;
  distance: string;
  fuel: string;
  transmission: string;
  ownerOrdinal: string;
  cityName: string;
  /** Empty until the listing is first approved. */
  postedDay: string;
}

export function useListingLabels(
  listing: Schemas['ListingSummary'],
): ListingLabels {
  const {t} = useTranslation();
  const format = useFormat();
  const getCityName = useCityName();
  return {
    title: formatListingTitle(listing),
    shortPrice: format.formatShortRupees(listing.price),
    distance: format.formatKilometres(listing.kmDriven),
    fuel: t(`vehicle.fuel.${listing.fuel}`),
    transmission: t(`vehicle.transmission.${listing.transmission}`),
    ownerOrdinal: t(`vehicle.ownerOrdinal.${listing.owners as OwnerCount}`),
    cityName: getCityName(listing.city),
    postedDay: listing.postedAt
      ? format.formatRelativeDay(listing.postedAt)
      : '',
  };
}
