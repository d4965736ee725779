import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {SegmentedControl} from '../../components/SegmentedControl';
import {BODY_TYPES} from '../../domain/bodyTypes';
import {PRICE_BANDS} from '../../domain/priceBands';
import {usePriceBandLabel} from '../../features/models/usePriceBandLabel';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';

const VEHICLE_TYPES = ['car', 'bike'] as const;

export function BrowseSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getPriceBandLabel = usePriceBandLabel();
  const [vehicleType, setVehicleType] = useState<Schemas['VehicleType']>('car');

  function openResearch(
    filter: {priceBandId: string} | {bodyType: Schemas['BodyType']},
  ): void {
    const segment = vehicleType === 'car' ? 'newCars' : 'newBikes';
    navigation.navigate('Tabs', {
      screen: 'Research',
      params: {segment, ...filter},
    });
  }

  return (
    <Card style={styles.card}>
      <SegmentedControl
        options={VEHICLE_TYPES.map(value => ({
          value,
          label: t(`vehicle.typePlural.${value}`),
        }))}
        value={vehicleType}
        onChange={setVehicleType}
        style={styles.segments}
      />
      <View style={styles.groups}>
        <ChipGroup title={t('home.byBudget')}>
          {PRICE_BANDS[vehicleType].map(band => (
            <Chip
              key={band.id}
              label={getPriceBandLabel(band)}
              onPress={() => openResearch({priceBandId: band.id})}
            />
          ))}
        </ChipGroup>
        <ChipGroup title={t('home.byBodyType')}>
          {BODY_TYPES[vehicleType].map(bodyType => (
            <Chip
              key={bodyType}
              label={t(`vehicle.bodyType.${bodyType}`)}
              onPress={() => openResearch({bodyType})}
            />
          ))}
        </ChipGroup>
      </View>
    </Card>
  );
}

function ChipGroup({title, children}: {title: string; children: ReactNode}) {
  return (
    <View style={styles.group}>
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.label}>
        {title}
      </AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter},
  segments: {maxWidth: sizes.formMaxWidth, backgroundColor: colors.background},
  // The groups sit side by side where both fit.
  groups: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter},
  group: {flexGrow: 1, flexShrink: 1, flexBasis: sizes.formMaxWidth},
  label: {paddingTop: spacing.md, paddingBottom: 2},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
