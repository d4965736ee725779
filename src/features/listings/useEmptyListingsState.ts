import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {MessageStateProps} from '../../components/MessageState';
import {useCityName} from '../../hooks/useCityName';
import type {ListingFilterState} from './filters/useListingFilters';

/** Offers the next step that could give results: other cities, fewer filters, or selling. */
export function useEmptyListingsState(
  {
    filters: {vehicleType, city},
    isFiltered,
    clearFilters,
    changeCity,
  }: ListingFilterState,
  hasInvalidId: boolean,
): MessageStateProps {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();

  if (hasInvalidId) {
    return {
      icon: 'link-off',
      title: t('listings.invalidLink.title'),
      message: t('listings.invalidLink.message'),
      action: {
        label: t(`listings.invalidLink.action.${vehicleType}`),
        onPress: clearFilters,
      },
    };
  }
  if (city) {
    return {
      icon: 'travel-explore',
      title: t(`research.emptyTitle.${vehicleType}`),
      message: t('listings.empty.inCity', {city: getCityName(city)}),
      action: {
        label: t('listings.empty.searchAllCities'),
        onPress: () => changeCity(undefined),
      },
    };
  }
  if (isFiltered) {
    return {
      icon: 'filter-alt-off',
      title: t(`research.emptyTitle.${vehicleType}`),
      message: t('research.emptyMessage'),
      action: {label: t('research.clearFilters'), onPress: clearFilters},
    };
  }
  return {
    icon: 'sell',
    title: t(`listings.empty.title.${vehicleType}`),
    message: t('listings.empty.message'),
    action: {
      label: t('listings.empty.sell'),
      onPress: () => navigation.navigate('Tabs', {screen: 'Sell'}, {pop: true}),
    },
  };
}
