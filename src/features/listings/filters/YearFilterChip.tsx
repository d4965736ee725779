import {useTranslation} from 'react-i18next';
import {limits} from '../../../api/generated/limits';
import {getIndiaYear} from '../../../domain/indiaCalendar';
import type {Range} from '../../../domain/parseRange';
import {RangeFilterChip} from './RangeFilterChip';

const PRESET_MAX_AGES = [2, 4, 7, 10];

interface YearFilterChipProps {
  value: Range;
  onChange: (range: Range) => void;
}

export function YearFilterChip(chipProps: YearFilterChipProps) {
  const {t} = useTranslation();
  const currentYear = getIndiaYear();

  function formatRange({minimum, maximum}: Range): string {
    if (maximum === undefined) {
      return t('listings.filters.yearOrNewer', {year: minimum ?? ''});
    }
    if (minimum === undefined) {
      return t('listings.filters.yearOrOlder', {year: maximum});
    }
    return minimum === maximum ? String(minimum) : `${minimum} – ${maximum}`;
  }

  return (
    <RangeFilterChip
      {...chipProps}
      label={t('listings.filters.year')}
      presets={PRESET_MAX_AGES.map(age => ({minimum: currentYear - age}))}
      allowedRange={{
        minimum: limits.CreateListingRequest.year.minimum,
        maximum: currentYear,
      }}
      fieldLabels={{
        minimum: t('listings.filters.yearMin'),
        maximum: t('listings.filters.yearMax'),
      }}
      formatBound={String}
      formatRange={formatRange}
    />
  );
}
