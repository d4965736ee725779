import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {useFormat} from '../../hooks/useFormat';

interface ModelLabels {
  priceRange: string;
  startingPrice: string;
  /** Fuels and efficiency, or the launch status of a model that is not on sale. */
  summary: string;
}

export function useModelLabels(model: Schemas['ModelSummary']): ModelLabels {
  const {t} = useTranslation();
  const {formatRupeeRange, formatShortRupees, formatMonthYear} = useFormat();
  const {
    priceMin,
    priceMax,
    status,
    expectedLaunch,
    fuels,
    maxMileageKmpl,
    maxRangeKm,
  } = model;
  const hasPrice = priceMin !== null && priceMax !== null;

  function getSummary(): string {
    if (status === 'upcoming') {
      return expectedLaunch
        ? t('model.expectedIn', {month: formatMonthYear(expectedLaunch)})
        : t('model.status.upcoming');
    }
    if (status === 'discontinued') {
      return t('model.status.discontinued');
    }
    const efficiency = maxMileageKmpl
      ? t('model.units.kmpl', {value: Math.round(maxMileageKmpl)})
      : maxRangeKm && t('model.rangeOf', {value: maxRangeKm});
    return [fuels.map(fuel => t(`vehicle.fuel.${fuel}`)).join(', '), efficiency]
      .filter(Boolean)
      .join(' · ');
  }

  return {
    priceRange: hasPrice
      ? formatRupeeRange(priceMin, priceMax)
      : t('model.priceUnannounced'),
    startingPrice: hasPrice
      ? t('model.priceFrom', {price: formatShortRupees(priceMin)})
      : t('model.priceUnannounced'),
    summary: getSummary(),
  };
}
