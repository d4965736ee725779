import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {DashedDivider} from '../../components/DashedDivider';
import {PriceBreakdown} from '../../components/PriceBreakdown';
import {PriceBreakdownRow} from '../../components/PriceBreakdownRow';
import {CITIES} from '../../domain/cities';
import {useCityName} from '../../hooks/useCityName';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';

const SUGGESTED_CITY_COUNT = 6;

interface CityPromptProps {
  exShowroomPrice: number;
  onCitySelect: (cityId: string) => void;
}

/** The quote's state before a city is chosen. */
export function CityPrompt({exShowroomPrice, onCitySelect}: CityPromptProps) {
  const {t} = useTranslation();
  const {formatRupees} = useFormat();
  const getCityName = useCityName();

  return (
    <>
      <PriceBreakdown>
        <PriceBreakdownRow
          label={t('quote.charges.exShowroom')}
          value={formatRupees(exShowroomPrice)}
        />
        <DashedDivider />
        <View style={styles.prompt}>
          <AppText role="heading" variant="cardTitle" color="textOnLight">
            {t('quote.cityPromptTitle')}
          </AppText>
          <AppText color="textSecondaryOnLight">
            {t('quote.cityPromptMessage')}
          </AppText>
        </View>
      </PriceBreakdown>
      <View style={styles.cities}>
        {CITIES.slice(0, SUGGESTED_CITY_COUNT).map(({id}) => (
          <Chip
            key={id}
            label={getCityName(id)}
            onPress={() => onCitySelect(id)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.xs},
  cities: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
