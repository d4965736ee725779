import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CollapsibleSection} from '../../components/CollapsibleSection';
import {formatRupees} from '../../domain/formatRupees';
import type {RepaymentYear} from '../../domain/loan/calculateRepayment';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

const AMOUNT_COLUMNS = ['principal', 'interest', 'balance'] as const;

interface RepaymentTableProps {
  years: readonly RepaymentYear[];
}

export function RepaymentTable({years}: RepaymentTableProps) {
  const {t} = useTranslation();

  function describeYear(row: RepaymentYear): string {
    const amounts = AMOUNT_COLUMNS.map(
      column => `${t(`emi.table.${column}`)} ${formatRupees(row[column])}`,
    );
    return [`${t('emi.table.year')} ${row.year}`, ...amounts].join(', ');
  }

  return (
    <CollapsibleSection title={t('emi.table.title')}>
      <View aria-hidden style={styles.row}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.year}>
          {t('emi.table.year')}
        </AppText>
        {AMOUNT_COLUMNS.map(column => (
          <AppText
            key={column}
            variant="caption"
            color="textSecondary"
            style={styles.amount}>
            {t(`emi.table.${column}`)}
          </AppText>
        ))}
      </View>
      {years.map(row => (
        <View
          key={row.year}
          accessible
          aria-label={describeYear(row)}
          style={[styles.row, styles.yearRow]}>
          <AppText variant="label" color="accent" style={styles.year}>
            {row.year}
          </AppText>
          {AMOUNT_COLUMNS.map(column => (
            <AppText
              key={column}
              variant="caption"
              weight="medium"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.amount}>
              {formatRupees(row[column])}
            </AppText>
          ))}
        </View>
      ))}
    </CollapsibleSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: spacing.sm,
  },
  yearRow: {borderTopWidth: 1, borderTopColor: colors.surfaceRaised},
  year: {width: 34},
  amount: {flex: 1, textAlign: 'right'},
});
