import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {spacing} from '../../../theme/metrics';
import {useRequireSignIn} from '../../signIn/useRequireSignIn';
import type {ListingProps} from './ListingProps';

export function ListingActions({listing}: ListingProps) {
  if (listing.isOwner) {
    return <OwnerActions listing={listing} />;
  }
  return listing.status === 'live' ? (
    <ContactSellerButton listing={listing} />
  ) : (
    <SimilarListingsButton listing={listing} />
  );
}

function OwnerActions({listing}: ListingProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isRejected = listing.status === 'rejected';
  return (
    <View style={styles.row}>
      {listing.status !== 'sold' && (
        <Button
          variant={isRejected ? 'primary' : 'outline'}
          icon="edit"
          label={t('listings.detail.edit')}
          onPress={() =>
            navigation.navigate('EditListing', {listingId: listing.id})
          }
          style={styles.button}
        />
      )}
      <Button
        variant={isRejected ? 'outline' : 'primary'}
        label={t('listings.detail.manage')}
        onPress={() =>
          navigation.navigate('MyListings', undefined, {pop: true})
        }
        style={styles.button}
      />
    </View>
  );
}

function ContactSellerButton({listing}: ListingProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();

  async function openEnquiry(): Promise<void> {
    if (await requireSignIn()) {
      navigation.navigate('Enquiry', {listingId: listing.id});
    }
  }

  return (
    <View>
      <OfflineNotice message={t('listings.detail.contactOffline')} />
      <Button
        icon="chat-bubble-outline"
        label={t('listings.detail.contactSeller')}
        isDisabled={isOffline}
        onPress={openEnquiry}
      />
    </View>
  );
}

function SimilarListingsButton({listing}: ListingProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {vehicleType, brandId, modelId} = listing;

  function openSimilarListings(): void {
    if (brandId && modelId) {
      navigation.navigate('UsedListings', {vehicleType, brandId, modelId});
      return;
    }
    const segment = vehicleType === 'car' ? 'usedCars' : 'usedBikes';
    navigation.navigate(
      'Tabs',
      {screen: 'Research', params: {segment}},
      {pop: true},
    );
  }

  return (
    <Button
      label={t('listings.detail.seeSimilar')}
      onPress={openSimilarListings}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
