import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {MediaPhoto} from '../../components/MediaPhoto';
import {radii, spacing} from '../../theme/metrics';
import {PriceLabelBadge} from '../priceEstimate/PriceLabelBadge';
import {useListingLabels} from './useListingLabels';

const THUMBNAIL_ASPECT_RATIO = 4 / 3;

interface ListingRowContentProps {
  listing: Schemas['ListingSummary'];
}

export function ListingRowContent({listing}: ListingRowContentProps) {
  const labels = useListingLabels(listing);
  return (
    <View style={styles.row}>
      <MediaPhoto
        path={listing.coverUrl}
        aspectRatio={THUMBNAIL_ASPECT_RATIO}
        borderRadius={radii.thumbnail}
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={2}>
          {labels.title}
        </AppText>
        <View style={styles.priceRow}>
          <AppText weight="semiBold" color="accent">
            {labels.shortPrice}
          </AppText>
          {listing.priceLabel === 'good' && <PriceLabelBadge label="good" />}
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {`${labels.distance} · ${labels.fuel}`}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {labels.cityName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  photo: {width: '38%'},
  priceRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
  text: {flex: 1},
});
