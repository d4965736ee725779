import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {CallButton} from '../../components/CallButton';
import {Card} from '../../components/Card';
import {IconCircle} from '../../components/IconCircle';
import {sizes, spacing} from '../../theme/metrics';
import {ListingSummaryRow} from './ListingSummaryRow';

interface SubjectCardProps {
  subject: Schemas['EnquirySubject'];
  sellerPhone: string | null;
}

export function SubjectCard({
  subject: {listing, dealer},
  sellerPhone,
}: SubjectCardProps) {
  const navigation = useNavigation();
  const canOpenListing = listing !== null && listing.price !== null;

  return (
    <Card padding={0} style={styles.card}>
      <Card
        onPress={
          canOpenListing
            ? () =>
                navigation.navigate('ListingDetail', {listingId: listing.id})
            : undefined
        }
        padding={spacing.sm}
        style={styles.content}>
        {listing && <ListingSummaryRow listing={listing} />}
        {dealer && (
          <View style={styles.dealer}>
            <IconCircle icon="storefront" diameter={sizes.touchTarget} />
            <View style={styles.content}>
              <AppText weight="semiBold" numberOfLines={1}>
                {dealer.name}
              </AppText>
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}>
                {dealer.addressText}
              </AppText>
            </View>
          </View>
        )}
      </Card>
      {sellerPhone && <CallButton phone={sellerPhone} style={styles.call} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
  },
  content: {flex: 1},
  dealer: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  call: {marginRight: spacing.sm},
});
