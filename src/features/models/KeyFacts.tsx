import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {FactTile} from '../../components/FactTile';
import {formatIndianNumber} from '../../domain/formatIndianNumber';
import {spacing} from '../../theme/metrics';

const MAX_FACT_COUNT = 3;

interface KeyFactsProps {
  model: Schemas['ModelDetail'];
  style?: StyleProp<ViewStyle>;
}

export function KeyFacts({model, style}: KeyFactsProps) {
  const {t} = useTranslation();
  const {variants, vehicleType, bodyType} = model;
  // CNG is measured per kilogram, so it cannot share a range with other fuels.
  const mileage = formatSpan(
    variants.map(({fuel, mileageKmpl}) =>
      fuel === 'cng' ? null : mileageKmpl,
    ),
  );
  const engine = formatSpan(variants.map(({engineCc}) => engineCc));
  const range = formatSpan(variants.map(({rangeKm}) => rangeKm));
  const motor = formatSpan(variants.map(({motorKw}) => motorKw));
  const seats =
    vehicleType === 'car' &&
    formatSpan(variants.map(({seatCount}) => seatCount));

  const facts = [
    {
      name: 'mileage',
      icon: 'speed',
      value: mileage && t('model.units.kmpl', {value: mileage}),
    },
    {
      name: 'range',
      icon: 'battery-charging-full',
      value: range && t('model.units.km', {value: range}),
    },
    {
      name: 'engine',
      icon: 'settings',
      value: engine && t('model.units.cc', {value: engine}),
    },
    {
      name: 'motor',
      icon: 'bolt',
      value: !engine && motor && t('model.units.kw', {value: motor}),
    },
    {name: 'seats', icon: 'event-seat', value: seats},
    {
      name: 'bodyType',
      icon: vehicleType === 'car' ? 'directions-car' : 'two-wheeler',
      value: t(`vehicle.bodyType.${bodyType}`),
    },
  ] as const;

  return (
    <View style={[styles.row, style]}>
      {facts
        .flatMap(({name, icon, value}) =>
          value ? (
            <FactTile
              key={name}
              icon={icon}
              value={value}
              label={t(`model.facts.${name}`)}
            />
          ) : (
            []
          ),
        )
        .slice(0, MAX_FACT_COUNT)}
    </View>
  );
}

/** Gives `17–21`, a single figure if both ends are equal, or '' without any value. */
function formatSpan(values: Array<number | null>): string {
  const knownValues = values.filter(value => value !== null);
  if (knownValues.length === 0) {
    return '';
  }
  const ends = [Math.min(...knownValues), Math.max(...knownValues)];
  return [...new Set(ends.map(formatIndianNumber))].join('–');
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});
