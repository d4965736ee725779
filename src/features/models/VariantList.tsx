import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {CompareToggle} from '../compare/CompareToggle';
import {useVariantLabel} from './useVariantLabel';

type VariantFilter = Schemas['Fuel'] | Schemas['Transmission'];

interface VariantListProps {
  model: Schemas['ModelDetail'];
  onVariantPress: (variantId: string) => void;
}

export function VariantList({model, onVariantPress}: VariantListProps) {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const getVariantLabel = useVariantLabel();
  const [filter, setFilter] = useState<VariantFilter>();

  const filterVariants = (
    value: VariantFilter | undefined,
  ): Schemas['Variant'][] =>
    model.variants.filter(
      ({fuel, transmission}) =>
        !value || value === fuel || value === transmission,
    );
  const filters = [
    ...model.fuels.map(value => ({value, label: t(`vehicle.fuel.${value}`)})),
    {value: 'automatic' as const, label: t('vehicle.transmission.automatic')},
  ].filter(({value}) => {
    const matchCount = filterVariants(value).length;
    return matchCount > 0 && matchCount < model.variants.length;
  });

  return (
    <View style={styles.container}>
      <SectionHeader title={t('model.sections.variants')} />
      {filters.length > 0 && (
        <View role="radiogroup" style={styles.filters}>
          {[{value: undefined, label: t('model.allVariants')}, ...filters].map(
            ({value, label}) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ),
          )}
        </View>
      )}
      <Card padding={0}>
        {filterVariants(filter).map((variant, index) => (
          <View
            key={variant.id}
            style={[styles.row, index > 0 && styles.laterRow]}>
            <Touchable
              accessibilityHint={t('model.showSpecs')}
              onPress={() => onVariantPress(variant.id)}
              style={styles.summary}>
              <View style={styles.name}>
                <AppText weight="semiBold">{variant.name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  {getVariantLabel(variant)}
                </AppText>
              </View>
              <AppText weight="semiBold">
                {formatShortRupees(variant.exShowroomPrice)}
              </AppText>
            </Touchable>
            {model.vehicleType === 'car' && <CompareToggle variant={variant} />}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  filters: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  laterRow: {borderTopWidth: 1, borderTopColor: colors.surfaceRaised},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  name: {flex: 1},
});
