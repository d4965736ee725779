import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {quotesApi} from '../../api/quotesApi';
import {Button} from '../../components/Button';
import {Disclaimer} from '../../components/Disclaimer';
import {PickerField} from '../../components/PickerField';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Sheet} from '../../components/Sheet';
import {ToggleRow} from '../../components/ToggleRow';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useCityName} from '../../hooks/useCityName';
import {citySelected} from '../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {CityPickerSheet} from '../cities/CityPickerSheet';
import {EmiRow} from '../emi/EmiRow';
import {VariantField} from '../models/VariantField';
import {CityPrompt} from './CityPrompt';
import {getEmiPrefill} from './getEmiPrefill';
import {QuoteBreakdown} from './QuoteBreakdown';
import {QuoteSkeleton} from './QuoteSkeleton';

interface QuoteSheetProps {
  model: Schemas['ModelDetail'];
  initialVariant: Schemas['Variant'];
  onClose: () => void;
  /** Called after `onClose`. */
  onBookingPress: (variantId: string) => void;
}

/** Open while mounted. A city chosen here becomes the remembered city. */
export function QuoteSheet({
  model,
  initialVariant,
  onClose,
  onBookingPress,
}: QuoteSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getCityName = useCityName();
  const cityId = useAppSelector(state => state.preferences.cityId);
  const [variantId, setVariantId] = useState(initialVariant.id);
  const [hasLoan, setHasLoan] = useState(false);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);
  const variant =
    model.variants.find(({id}) => id === variantId) ?? initialVariant;
  const query = useCachedQuery(
    quotesApi.endpoints.getQuote,
    {variantId: variant.id, city: cityId ?? '', hasLoan},
    {skip: !cityId},
  );
  const openCityPicker = (): void => setIsCityPickerOpen(true);
  const selectCity = (id: string): unknown => dispatch(citySelected(id));

  return (
    <>
      <Sheet
        isOpen
        title={t('quote.title')}
        onClose={onClose}
        footer={
          cityId ? (
            <View style={styles.footer}>
              <Disclaimer isEstimate />
              <Button
                label={t('model.actions.booking')}
                onPress={() => {
                  onClose();
                  onBookingPress(variant.id);
                }}
              />
            </View>
          ) : (
            <Button label={t('quote.chooseCity')} onPress={openCityPicker} />
          )
        }>
        <View style={styles.fields}>
          <VariantField
            variants={model.variants}
            variantId={variant.id}
            onChange={setVariantId}
            style={styles.field}
          />
          <PickerField
            label={t('quote.city')}
            value={cityId && getCityName(cityId)}
            onPress={openCityPicker}
            style={styles.field}
          />
        </View>
        {cityId ? (
          <View style={styles.result}>
            <QueryContent
              query={query}
              skeleton={<QuoteSkeleton />}
              errorTitle={t('quote.errorTitle')}>
              {quote => (
                <>
                  <View style={styles.breakdown}>
                    <QueryOfflineBanner query={query} />
                    <QuoteBreakdown quote={quote} />
                  </View>
                  <EmiRow
                    {...getEmiPrefill(quote)}
                    vehicleName={`${model.brandName} ${model.name} ${variant.name}`}
                    onNavigate={onClose}
                  />
                </>
              )}
            </QueryContent>
            <ToggleRow
              label={t('quote.loan')}
              description={t('quote.loanDescription')}
              value={hasLoan}
              onChange={setHasLoan}
            />
          </View>
        ) : (
          <CityPrompt
            exShowroomPrice={variant.exShowroomPrice}
            onCitySelect={selectCity}
          />
        )}
      </Sheet>
      <CityPickerSheet
        isOpen={isCityPickerOpen}
        onClose={() => setIsCityPickerOpen(false)}
        cityId={cityId}
        onChange={selectCity}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: spacing.sm},
  field: {flex: 1},
  footer: {gap: spacing.sm},
  result: {gap: spacing.sm},
  breakdown: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
