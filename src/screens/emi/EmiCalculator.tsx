import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Disclaimer} from '../../components/Disclaimer';
import {FormContainer} from '../../components/FormContainer';
import {calculateRepayment} from '../../domain/loan/calculateRepayment';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {LoanField} from './LoanField';
import {RepaymentSummary} from './RepaymentSummary';
import {RepaymentTable} from './RepaymentTable';
import {useLoanForm} from './useLoanForm';

interface EmiCalculatorProps {
  vehicle?: {price: number; vehicleName?: string; isOnRoadPrice?: boolean};
}

export function EmiCalculator({vehicle}: EmiCalculatorProps) {
  const {t} = useTranslation();
  const {formatRupees} = useFormat();
  const {fields, terms} = useLoanForm(vehicle?.price);
  const repayment = terms && calculateRepayment(terms);

  return (
    <FormContainer>
      {vehicle && (
        <View accessible style={styles.vehicle}>
          <View style={styles.vehicleName}>
            {vehicle.vehicleName ? (
              <AppText weight="semiBold" numberOfLines={2}>
                {vehicle.vehicleName}
              </AppText>
            ) : null}
            <AppText variant="caption" color="textSecondary">
              {t(vehicle.isOnRoadPrice ? 'emi.onRoadPrice' : 'emi.price')}
            </AppText>
          </View>
          <AppText variant="cardTitle" color="accent">
            {formatRupees(vehicle.price)}
          </AppText>
        </View>
      )}
      <RepaymentSummary terms={terms} repayment={repayment} />
      {fields.map(field => (
        <LoanField key={field.name} {...field} />
      ))}
      {repayment && <RepaymentTable years={repayment.years} />}
      <Disclaimer isEstimate />
    </FormContainer>
  );
}

const styles = StyleSheet.create({
  vehicle: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  vehicleName: {flex: 1},
});
