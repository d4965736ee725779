import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {sizes, spacing} from '../../theme/metrics';
import {ListingSummaryRow} from './ListingSummaryRow';

interface SubjectCardProps {
  subject: Schemas['EnquirySubject'];
}

export function SubjectCard({subject: {listing, dealer}}: SubjectCardProps) {
  const navigation = useNavigation();
  // A buyer gets no price, and cannot open the listing, while it awaits moderation.
  const openListing =
    listing && listing.price !== null
      ? () => navigation.navigate('ListingDetail', {listingId: listing.id})
      : undefined;

  return (
    <Card onPress={openListing} padding={spacing.sm} style={styles.card}>
      {listing && <ListingSummaryRow listing={listing} />}
      {dealer && (
        <View style={styles.dealer}>
          <IconCircle icon="storefront" diameter={sizes.touchTarget} />
          <View style={styles.text}>
            <AppText weight="semiBold" numberOfLines={1}>
              {dealer.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {dealer.addressText}
            </AppText>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.gutter, marginVertical: spacing.xs},
  dealer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
