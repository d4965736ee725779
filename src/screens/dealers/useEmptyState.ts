import {useTranslation} from 'react-i18next';
import type {MessageStateProps} from '../../components/MessageState';
import {useCityName} from '../../hooks/useCityName';
import type {SearchArea} from './useSearchArea';

/** Says that no dealer matches, and offers the most useful next step. */
export function useEmptyState(
  {city, selectCity, openCityPicker}: SearchArea,
  nearestCityId: string | undefined,
  clearBrand: (() => void) | undefined,
): MessageStateProps {
  const {t} = useTranslation();
  const getCityName = useCityName();
  const title = city
    ? t('dealers.emptyCityTitle', {city: getCityName(city.id)})
    : t('dealers.emptyTitle');

  if (nearestCityId) {
    const values = {city: getCityName(nearestCityId)};
    return {
      icon: 'storefront',
      title,
      message: t('dealers.nearestCityMessage', values),
      action: {
        label: t('dealers.showCity', values),
        onPress: () => selectCity(nearestCityId),
      },
    };
  }
  return {
    icon: 'storefront',
    title,
    message: t('dealers.emptyMessage'),
    action: clearBrand
      ? {label: t('dealers.showAllBrands'), onPress: clearBrand}
      : {label: t('dealers.chooseCity'), onPress: openCityPicker},
  };
}
