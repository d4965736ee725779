import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {MediaPhoto} from '../../components/MediaPhoto';
import {ListingStatusBadge} from '../../features/listings/ListingStatusBadge';
import {useFormat} from '../../hooks/useFormat';
import {radii, spacing} from '../../theme/metrics';

interface ListingSummaryRowProps {
  listing: Schemas['EnquiryListing'];
  hasPhoto?: boolean;
}

export function ListingSummaryRow({
  listing,
  hasPhoto = true,
}: ListingSummaryRowProps) {
  const {t} = useTranslation();
  const {formatRupees} = useFormat();
  return (
    <View style={styles.row}>
      {hasPhoto && (
        <MediaPhoto
          path={listing.coverUrl}
          borderRadius={radii.thumbnail}
          style={styles.photo}
        />
      )}
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={1}>
          {listing.title ?? t('enquiries.listingInReview')}
        </AppText>
        <View style={styles.priceRow}>
          {listing.price !== null && (
            <AppText variant="label" weight="semiBold" color="accent">
              {formatRupees(listing.price)}
            </AppText>
          )}
          <ListingStatusBadge status={listing.status} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: 72},
  text: {flex: 1, gap: 2},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
