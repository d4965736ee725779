import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {PriceBreakdownRow} from '../../components/PriceBreakdownRow';
import {getStateName} from '../../domain/cities';
import {useCityName} from '../../hooks/useCityName';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';

interface QuoteTotalProps {
  quote: Schemas['PriceQuote'];
}

/** The total, or the range with the reason why there is no total. */
export function QuoteTotal({quote}: QuoteTotalProps) {
  const {t} = useTranslation();
  const {formatRupees, formatRupeeRange, formatDate} = useFormat();
  const city = useCityName()(quote.city);
  const state = getStateName(quote.stateCode, useLanguage());
  const {onRoad, onRoadRange, checkedOn} = quote;

  return (
    <View>
      {onRoadRange ? (
        <View accessible>
          <AppText weight="semiBold" color="textOnLight">
            {t('quote.rangeTitle', {city})}
          </AppText>
          <AppText variant="title" color="textOnLight">
            {formatRupeeRange(onRoadRange.min, onRoadRange.max)}
          </AppText>
          <AppText variant="caption" color="textOnLight">
            {t(`quote.rangeReasons.${onRoadRange.reason}`, {state})}
          </AppText>
        </View>
      ) : (
        <PriceBreakdownRow
          variant="grandTotal"
          label={t('quote.total', {city})}
          value={
            onRoad === null ? t('quote.unknownAmount') : formatRupees(onRoad)
          }
        />
      )}
      {checkedOn && (
        <AppText variant="caption" color="textSecondaryOnLight">
          {t('quote.checkedOn', {date: formatDate(checkedOn)})}
        </AppText>
      )}
    </View>
  );
}
