import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {MediaPhoto} from '../../components/MediaPhoto';
import {Touchable} from '../../components/Touchable';
import {ShortlistButton} from '../../features/shortlist/ShortlistButton';
import {useOpenVehicle} from '../../features/shortlist/useOpenVehicle';
import {useFormat} from '../../hooks/useFormat';
import {radii, spacing} from '../../theme/metrics';
import {CompareModelButton} from './CompareModelButton';
import type {ShortlistEntry} from './useShortlistEntries';

interface ShortlistCardProps {
  entry: ShortlistEntry;
}

export function ShortlistCard({
  entry: {vehicle, currentPrice, availability},
}: ShortlistCardProps) {
  const {t} = useTranslation();
  const {formatRupees, formatShortRupees} = useFormat();
  const openVehicle = useOpenVehicle();
  const isAvailable = availability === 'available';
  const priceDrop =
    vehicle.price !== null && currentPrice !== null
      ? vehicle.price - currentPrice
      : 0;

  function getPriceLabel(): string {
    if (currentPrice === null) {
      return t('model.priceUnannounced');
    }
    const price = formatShortRupees(currentPrice);
    return vehicle.kind === 'model' ? t('model.priceFrom', {price}) : price;
  }

  return (
    <Card padding={0}>
      <View style={styles.row}>
        <Touchable onPress={() => openVehicle(vehicle)} style={styles.summary}>
          <MediaPhoto
            path={vehicle.coverUrl}
            borderRadius={radii.thumbnail}
            style={[styles.photo, !isAvailable && styles.dimmedPhoto]}
          />
          <View style={styles.text}>
            <AppText weight="semiBold" numberOfLines={2}>
              {vehicle.title}
            </AppText>
            <AppText
              weight="semiBold"
              color={isAvailable ? 'accent' : 'textSecondary'}>
              {getPriceLabel()}
            </AppText>
            {availability !== 'available' && (
              <Badge
                tone="neutral"
                label={t(`shortlist.availability.${availability}`)}
              />
            )}
            {isAvailable && priceDrop > 0 && (
              <Badge
                tone="success"
                icon="trending-down"
                label={t('shortlist.priceDrop', {
                  amount: formatRupees(priceDrop),
                })}
              />
            )}
          </View>
        </Touchable>
        <ShortlistButton vehicle={vehicle} />
      </View>
      {isAvailable &&
        vehicle.kind === 'model' &&
        vehicle.vehicleType === 'car' && (
          <View style={styles.footer}>
            <CompareModelButton modelId={vehicle.id} />
          </View>
        )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: 0,
  },
  photo: {width: '42%', maxWidth: 180},
  footer: {padding: spacing.sm, paddingTop: 0},
  dimmedPhoto: {opacity: 0.5},
  text: {flex: 1, alignItems: 'flex-start', gap: 2},
});
