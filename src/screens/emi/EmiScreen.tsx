import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {canFinancePrice} from '../../domain/loan/loanTerms';
import type {ScreenProps} from '../../navigation/routeTypes';
import {EmiCalculator} from './EmiCalculator';

export function EmiScreen({navigation, route}: ScreenProps<'Emi'>) {
  const {t} = useTranslation();
  const {price, ...description} = route.params ?? {};
  const vehicle =
    price !== undefined && canFinancePrice(price)
      ? {price, ...description}
      : undefined;

  return (
    <Screen>
      <ScreenHeader title={t('emi.title')} onBack={navigation.goBack} />
      <EmiCalculator key={price} vehicle={vehicle} />
    </Screen>
  );
}
