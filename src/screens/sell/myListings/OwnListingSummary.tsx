import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {ListingRowLayout} from '../../../features/listings/ListingRowLayout';
import {ListingStatusBadge} from '../../../features/listings/ListingStatusBadge';
import {useFormat} from '../../../hooks/useFormat';

interface OwnListingSummaryProps {
  listing: Schemas['ListingSummary'];
  isNarrow?: boolean;
}

export function OwnListingSummary({
  listing,
  isNarrow = false,
}: OwnListingSummaryProps) {
  const {formatRupees, formatShortRupees} = useFormat();
  const formatPrice = isNarrow ? formatShortRupees : formatRupees;
  return (
    <ListingRowLayout listing={listing} isNarrow={isNarrow}>
      <View style={styles.facts}>
        <AppText weight="semiBold" color="accent">
          {formatPrice(listing.price)}
        </AppText>
        <ListingStatusBadge status={listing.status} />
      </View>
    </ListingRowLayout>
  );
}

const styles = StyleSheet.create({facts: {alignItems: 'flex-start', gap: 3}});
