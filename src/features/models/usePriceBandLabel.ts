import {useTranslation} from 'react-i18next';
import type {PriceBand} from '../../domain/priceBands';
import {useFormat} from '../../hooks/useFormat';

/** Returns a function that names a band in round figures: ₹6 – 10 Lakh. */
export function usePriceBandLabel(): (band: PriceBand) => string {
  const {t} = useTranslation();
  const {formatRupeeRange, formatShortRupees} = useFormat();

  function getLabel({priceMin = 0, priceMax}: PriceBand): string {
    if (priceMax === undefined) {
      return t('research.priceAbove', {price: formatShortRupees(priceMin)});
    }
    return priceMin === 0
      ? t('research.priceUnder', {price: formatShortRupees(priceMax)})
      : formatRupeeRange(priceMin, priceMax);
  }
  return band => getLabel(band).replace(/\.00/g, '');
}
