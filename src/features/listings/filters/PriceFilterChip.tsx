import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/apiTypes';
import {limits} from '../../../api/generated/limits';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import type {Range} from '../../../domain/parseRange';
import {usePriceBandLabel} from '../../models/usePriceBandLabel';
import {RangeFilterChip} from './RangeFilterChip';

const PRESET_BOUNDARIES = {
  car: [200_000, 400_000, 600_000, 1_000_000, 1_500_000],
  bike: [30_000, 50_000, 75_000, 100_000, 200_000],
};

const ALLOWED_RANGE = {
  minimum: 0,
  maximum: limits.CreateListingRequest.price.maximum,
};

interface PriceFilterChipProps {
  vehicleType: Schemas['VehicleType'];
  value: Range;
  onChange: (range: Range) => void;
}

export function PriceFilterChip({
  vehicleType,
  ...chipProps
}: PriceFilterChipProps) {
  const {t} = useTranslation();
  const getPriceBandLabel = usePriceBandLabel();
  const boundaries = PRESET_BOUNDARIES[vehicleType];
  return (
    <RangeFilterChip
      {...chipProps}
      label={t('listings.filters.price')}
      presets={[undefined, ...boundaries].map((minimum, index) => ({
        minimum,
        maximum: boundaries[index],
      }))}
      allowedRange={ALLOWED_RANGE}
      fieldLabels={{
        minimum: t('listings.filters.priceMin'),
        maximum: t('listings.filters.priceMax'),
      }}
      fieldPrefix="₹"
      formatBound={formatIndianNumber}
      formatRange={({minimum, maximum}) =>
        getPriceBandLabel({id: '', priceMin: minimum, priceMax: maximum})
      }
    />
  );
}
