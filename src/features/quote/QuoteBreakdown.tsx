import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {DashedDivider} from '../../components/DashedDivider';
import {PriceBreakdown} from '../../components/PriceBreakdown';
import {PriceBreakdownRow} from '../../components/PriceBreakdownRow';
import {useFormat} from '../../hooks/useFormat';
import {QuoteTotal} from './QuoteTotal';

type LineItem = Schemas['QuoteLineItem'];

interface QuoteBreakdownProps {
  quote: Schemas['PriceQuote'];
}

export function QuoteBreakdown({quote}: QuoteBreakdownProps) {
  const {t} = useTranslation();
  const {formatRupees} = useFormat();
  const lineItems = quote.lineItems.filter(
    ({chargeType, amount}) => chargeType !== 'tcs' || amount !== 0,
  );

  function formatAmount({amount, isApproximate}: LineItem): string {
    if (amount === null) {
      return t('quote.unknownAmount');
    }
    return `${isApproximate ? '≈ ' : ''}${formatRupees(amount)}`;
  }

  return (
    <PriceBreakdown>
      {lineItems.map(item => (
        <PriceBreakdownRow
          key={item.chargeType}
          label={getLineLabel(t, item)}
          value={formatAmount(item)}
        />
      ))}
      <DashedDivider />
      <QuoteTotal quote={quote} />
      <AppText variant="caption" color="textSecondaryOnLight">
        {lineItems.some(item => item.isApproximate) &&
          `${t('quote.approximateNote')} `}
        {t('quote.exclusionsNote')}
      </AppText>
    </PriceBreakdown>
  );
}

function getLineLabel(
  t: TFunction,
  {chargeType, amount, rate}: LineItem,
): string {
  const label = t(`quote.charges.${chargeType}`);
  if (amount === 0) {
    return t('quote.waived', {label});
  }
  return rate
    ? t(`quote.rates.${rate.base}`, {label, percent: rate.percent})
    : label;
}
