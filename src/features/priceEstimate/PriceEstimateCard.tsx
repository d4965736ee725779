import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {PriceLabelBadge} from './PriceLabelBadge';
import {PriceRangeBar} from './PriceRangeBar';

interface PriceEstimateCardProps {
  estimate: Schemas['PriceEstimate'];
  vehicleType: Schemas['VehicleType'];
  /** Null hides the marker. */
  price: number | null;
  label?: Schemas['PriceLabel'];
  children?: ReactNode;
}

export function PriceEstimateCard({
  estimate,
  vehicleType,
  price,
  label,
  children,
}: PriceEstimateCardProps) {
  const {t} = useTranslation();
  const {formatRupeeRange} = useFormat();
  return (
    <Card tone="raised" style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" weight="semiBold">
          {t('priceEstimate.title')}
        </AppText>
        {label && <PriceLabelBadge label={label} />}
      </View>
      <PriceRangeBar estimate={estimate} price={price} />
      <View accessible>
        <AppText>
          {t(`priceEstimate.range.${vehicleType}`, {
            range: formatRupeeRange(estimate.lowerBound, estimate.upperBound),
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('priceEstimate.source', {
            comparableCount: estimate.comparableCount,
          })}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
