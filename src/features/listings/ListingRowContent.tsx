import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {spacing} from '../../theme/metrics';
import {PriceLabelBadge} from '../priceEstimate/PriceLabelBadge';
import {ListingRowLayout} from './ListingRowLayout';
import {useListingLabels} from './useListingLabels';

interface ListingRowContentProps {
  listing: Schemas['ListingSummary'];
}

export function ListingRowContent({listing}: ListingRowContentProps) {
  const labels = useListingLabels(listing);
  const isNarrow = useIsCompactList();
  return (
    <View style={styles.content}>
      <ListingRowLayout listing={listing} isNarrow={isNarrow}>
        <View style={styles.priceRow}>
          <AppText weight="semiBold" color="accent">
            {labels.shortPrice}
          </AppText>
          {listing.priceLabel === 'good' && <PriceLabelBadge label="good" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {isNarrow ? labels.distance : `${labels.distance} · ${labels.fuel}`}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {labels.cityName}
        </AppText>
      </ListingRowLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.sm},
  priceRow: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs},
});
