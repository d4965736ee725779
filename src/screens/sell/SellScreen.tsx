import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {showToast} from '../../components/showToast';
import {TabHeader} from '../../components/TabHeader';
import {TextLink} from '../../components/TextLink';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsRestored} from '../../hooks/useIsRestored';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {useAppSelector} from '../../store/storeHooks';
import {sizes, spacing} from '../../theme/metrics';
import {ListingFormSkeleton} from './form/ListingFormSkeleton';
import {NewListingForm} from './NewListingForm';
import {PublishedState} from './PublishedState';

export function SellScreen({
  navigation: tabNavigation,
}: TabScreenProps<'Sell'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isRestored = useIsRestored('sellDraft');
  const resetCount = useAppSelector(state => state.sellDraft.resetCount);
  const [publishedListing, setPublishedListing] =
    useState<Schemas['ListingDetail']>();

  // After the user leaves the confirmation, the tab opens on an empty first step.
  useEffect(
    () =>
      tabNavigation.addListener('focus', () => setPublishedListing(undefined)),
    [tabNavigation],
  );

  function confirmPublication(listing: Schemas['ListingDetail']): void {
    // The user can leave the tab while the photos upload.
    if (navigation.isFocused()) {
      setPublishedListing(listing);
    } else {
      showToast('success', t('sell.published.title'));
    }
  }

  function openMyListings(): void {
    navigation.navigate('MyListings');
  }

  return (
    <Screen excludedEdges={['bottom']}>
      <View style={styles.header}>
        <TabHeader
          title={t('sell.title')}
          trailing={
            <TextLink label={t('sell.mine.title')} onPress={openMyListings} />
          }
        />
      </View>
      {isOffline && (
        <View style={styles.banner}>
          <OfflineBanner />
        </View>
      )}
      {!isRestored && <ListingFormSkeleton />}
      {isRestored && !publishedListing && (
        <NewListingForm key={resetCount} onPublished={confirmPublication} />
      )}
      {publishedListing && (
        <PublishedState
          listing={publishedListing}
          onOpenMyListings={openMyListings}
          onSellAnother={() => setPublishedListing(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {alignSelf: 'center', width: '100%', maxWidth: sizes.formMaxWidth},
  banner: {marginBottom: spacing.sm},
});
