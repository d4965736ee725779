import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {MediaPhoto} from '../../components/MediaPhoto';
import {spacing} from '../../theme/metrics';
import {PriceLabelBadge} from '../priceEstimate/PriceLabelBadge';
import {useListingLabels} from './useListingLabels';

interface ListingCardContentProps {
  listing: Schemas['ListingSummary'];
}

export function ListingCardContent({listing}: ListingCardContentProps) {
  const {t} = useTranslation();
  const labels = useListingLabels(listing);
  const facts = [
    labels.distance,
    labels.fuel,
    labels.transmission,
    t('vehicle.owner', {ordinal: labels.ownerOrdinal}),
  ];

  return (
    <>
      <MediaPhoto path={listing.coverUrl} size="hero">
        {listing.priceLabel === 'good' && (
          <PriceLabelBadge label="good" style={styles.priceLabel} />
        )}
        <Badge
          tone="overlay"
          icon="photo-library"
          label={String(listing.photoCount)}
          accessibilityLabel={t('listings.photoCount', {
            count: listing.photoCount,
          })}
          style={styles.photoCount}
        />
      </MediaPhoto>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" numberOfLines={2} style={styles.fill}>
            {labels.title}
          </AppText>
          <AppText variant="cardTitle" color="accent">
            {labels.shortPrice}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
        <View style={styles.footer}>
          <Icon name="location-on" size={14} color="accent" />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fill}>
            {labels.cityName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {labels.postedDay}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  priceLabel: {position: 'absolute', top: spacing.sm, left: spacing.sm},
  photoCount: {position: 'absolute', right: spacing.sm, bottom: spacing.sm},
  text: {gap: 2, paddingHorizontal: spacing.md, paddingVertical: 12},
  titleRow: {flexDirection: 'row', gap: spacing.sm},
  footer: {flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: 3},
  fill: {flex: 1},
});
