import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatRupees} from '../../../domain/formatRupees';
import {spacing} from '../../../theme/metrics';
import {useListingLabels} from '../useListingLabels';
import {ListingFacts} from './ListingFacts';
import type {ListingProps} from './ListingProps';
import {ListingStatusNotice} from './ListingStatusNotice';

/** A longer title is set smaller, so that the price stays in view. */
const LARGE_TITLE_MAX_LENGTH = 50;

/** The status, title, price and key facts. */
export function ListingHeadline({listing}: ListingProps) {
  const labels = useListingLabels(listing);
  const isForSale = listing.status !== 'sold' && listing.status !== 'expired';

  return (
    <View style={styles.container}>
      <ListingStatusNotice listing={listing} />
      <View>
        <AppText
          role="heading"
          variant={
            labels.title.length > LARGE_TITLE_MAX_LENGTH ? 'section' : 'title'
          }>
          {labels.title}
        </AppText>
        <View style={styles.priceRow}>
          <AppText
            variant="title"
            color={isForSale ? 'accent' : 'textSecondary'}>
            {formatRupees(listing.price)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[labels.cityName, labels.postedDay].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <ListingFacts listing={listing} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 12},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
