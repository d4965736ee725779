import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {DashedDivider} from '../../components/DashedDivider';
import {PriceBreakdown} from '../../components/PriceBreakdown';
import {PriceBreakdownRow} from '../../components/PriceBreakdownRow';
import {formatRupees} from '../../domain/formatRupees';
import type {Repayment} from '../../domain/loan/calculateRepayment';
import type {LoanTerms} from '../../domain/loan/loanTerms';
import {spacing} from '../../theme/metrics';
import {InterestChart} from './InterestChart';

/** Both are null while a field is invalid. The card keeps its layout. */
interface RepaymentSummaryProps {
  terms: LoanTerms | null;
  repayment: Repayment | null;
}

export function RepaymentSummary({terms, repayment}: RepaymentSummaryProps) {
  const {t} = useTranslation();

  function describeTenure(months: number): string {
    return months % 12 === 0
      ? t('emi.forYears', {count: months / 12})
      : t('emi.forMonths', {months});
  }

  return (
    <PriceBreakdown>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.result}>
          <AppText color="textSecondaryOnLight">{t('emi.monthlyEmi')}</AppText>
          <AppText
            variant="result"
            color="textOnLight"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {formatAmount(repayment?.emi)}
          </AppText>
          <AppText variant="caption" color="textSecondaryOnLight">
            {terms ? describeTenure(terms.months) : t('emi.invalidInput')}
          </AppText>
        </View>
        <InterestChart
          interestRatio={
            repayment && repayment.totalInterest / repayment.totalPayable
          }
        />
      </View>
      <PriceBreakdownRow
        markerColor="background"
        label={t('emi.principal')}
        value={formatAmount(terms?.principal)}
      />
      <PriceBreakdownRow
        markerColor="accent"
        label={t('emi.totalInterest')}
        value={formatAmount(repayment?.totalInterest)}
      />
      <DashedDivider />
      <PriceBreakdownRow
        variant="total"
        label={t('emi.totalPayable')}
        value={formatAmount(repayment?.totalPayable)}
      />
    </PriceBreakdown>
  );
}

function formatAmount(amount: number | undefined): string {
  return amount === undefined ? '–' : formatRupees(amount);
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  result: {flex: 1},
});
