import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {quotesApi} from '../../api/quotesApi';
import {ShortcutButton} from '../../components/ShortcutButton';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useAppSelector} from '../../store/storeHooks';
import {getEmiPrefill} from './getEmiPrefill';

interface EmiShortcutProps {
  model: Schemas['ModelSummary'];
  variant: Schemas['Variant'] | undefined;
}

/** Opens the calculator on the remembered city's on-road price, or else on ex-showroom. */
export function EmiShortcut({model, variant}: EmiShortcutProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const city = useAppSelector(state => state.preferences.cityId);
  const [requestQuote] = quotesApi.useLazyGetQuoteQuery();

  async function fetchQuote(): Promise<Schemas['PriceQuote'] | undefined> {
    if (!variant || !city || isOffline || model.status !== 'launched') {
      return undefined;
    }
    const request = {variantId: variant.id, city, hasLoan: false};
    return (await requestQuote(request, true)).data;
  }

  async function openCalculator(): Promise<void> {
    const quote = await fetchQuote();
    // The user may have left this screen while the quote was loading.
    if (navigation.isFocused()) {
      navigation.navigate('Emi', {
        vehicleName: [model.brandName, model.name, variant?.name]
          .filter(Boolean)
          .join(' '),
        ...(quote
          ? getEmiPrefill(quote)
          : {price: variant?.exShowroomPrice ?? model.priceMin ?? undefined}),
      });
    }
  }

  return (
    <ShortcutButton
      icon="calculate"
      label={t('model.actions.emi')}
      onPress={openCalculator}
    />
  );
}
