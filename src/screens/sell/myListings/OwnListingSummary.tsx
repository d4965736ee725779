import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {MediaPhoto} from '../../../components/MediaPhoto';
import {formatListingTitle} from '../../../domain/formatListingTitle';
import {formatRupees} from '../../../domain/formatRupees';
import {ListingStatusBadge} from '../../../features/listings/ListingStatusBadge';
import {radii, spacing} from '../../../theme/metrics';

interface OwnListingSummaryProps {
  listing: Schemas['ListingSummary'];
}

export function OwnListingSummary({listing}: OwnListingSummaryProps) {
  return (
    <View style={styles.row}>
      <MediaPhoto
        path={listing.coverUrl}
        borderRadius={radii.thumbnail}
        style={styles.photo}
      />
      <View style={styles.text}>
        <ListingStatusBadge status={listing.status} />
        <AppText weight="semiBold" numberOfLines={2}>
          {formatListingTitle(listing)}
        </AppText>
        <AppText weight="semiBold" color="accent">
          {formatRupees(listing.price)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: '36%', maxWidth: 150},
  text: {flex: 1, alignItems: 'flex-start', gap: 1},
});
