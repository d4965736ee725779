import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {calculateRepayment} from '../../domain/loan/calculateRepayment';
import {
  canFinancePrice,
  getDefaultLoanTerms,
} from '../../domain/loan/loanTerms';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';

interface EmiRowProps {
  price: number;
  vehicleName: string;
  isOnRoadPrice?: boolean;
  /** Called before the calculator opens, so that a sheet can close. */
  onNavigate?: () => void;
}

/** Shows the EMI on default terms and opens the calculator. Hidden below the smallest loan. */
export function EmiRow({onNavigate, ...prefill}: EmiRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRupees, formatShortRupees} = useFormat();
  if (!canFinancePrice(prefill.price)) {
    return null;
  }
  const terms = getDefaultLoanTerms(prefill.price);

  return (
    <Card
      tone="raised"
      padding={spacing.sm}
      style={styles.row}
      onPress={() => {
        onNavigate?.();
        navigation.navigate('Emi', prefill);
      }}>
      <Icon name="calculate" color="accent" />
      <View style={styles.text}>
        <AppText weight="semiBold">
          {t('emi.summary', {emi: formatRupees(calculateRepayment(terms).emi)})}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('emi.summaryTerms', {
            downPayment: formatShortRupees(prefill.price - terms.principal),
            rate: terms.annualRate,
            months: terms.months,
          })}
        </AppText>
      </View>
      <Icon name="chevron-right" size={22} color="accent" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: {flex: 1},
});
