import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {listingsApi} from '../../../api/listingsApi';
import {QueryContent} from '../../../components/QueryContent';
import {QueryOfflineBanner} from '../../../components/QueryOfflineBanner';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {createListingSnapshot} from '../../../domain/vehicleSnapshot';
import {POLLING_INTERVAL_MS} from '../../../hooks/QueryState';
import {useCachedQuery} from '../../../hooks/useCachedQuery';
import {useIsTwoPane} from '../../../hooks/useIsTwoPane';
import {sizes} from '../../../theme/metrics';
import {useWatchedListings} from '../../liveUpdates/useWatchedListings';
import {ModelSkeleton} from '../../models/ModelSkeleton';
import {useRecordView} from '../../shortlist/useRecordView';
import {ListingActions} from './ListingActions';
import {PhoneListingLayout} from './PhoneListingLayout';
import {TabletListingLayout} from './TabletListingLayout';

interface ListingDetailProps {
  listingId: string;
  /** Omit it in a detail pane. With it, this view applies the top inset itself. */
  onBack?: () => void;
  /** Replaces the usual actions in a detail pane; `false` shows none. */
  actions?: ReactNode;
}

export function ListingDetail({
  listingId,
  onBack,
  actions,
}: ListingDetailProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTwoPane();
  const query = useCachedQuery(listingsApi.endpoints.getListing, listingId, {
    pollingIntervalMs: POLLING_INTERVAL_MS,
  });
  useWatchedListings([listingId]);
  useRecordView(
    onBack && query.data?.isOwner === false
      ? createListingSnapshot(query.data)
      : undefined,
  );

  if (query.data && onBack && !isTablet) {
    return (
      <PhoneListingLayout listing={query.data} query={query} onBack={onBack} />
    );
  }
  return (
    <SafeAreaView edges={onBack ? ['top'] : []} style={styles.container}>
      {onBack && (
        <>
          <ScreenHeader title={t('listings.detail.title')} onBack={onBack} />
          <QueryOfflineBanner query={query} />
        </>
      )}
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <ModelSkeleton />
          </View>
        }
        errorTitle={t('listings.detail.errorTitle')}
        notFoundState={{
          icon: 'visibility-off',
          title: t('listings.detail.removedTitle'),
          message: t('listings.detail.removedMessage'),
          action: onBack && {
            label: t('listings.detail.browse'),
            onPress: () =>
              navigation.navigate(
                'Tabs',
                {screen: 'Research', params: {segment: 'usedCars'}},
                {pop: true},
              ),
          },
        }}>
        {listing => (
          <TabletListingLayout
            listing={listing}
            actions={actions ?? <ListingActions listing={listing} />}
          />
        )}
      </QueryContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  skeleton: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.detailMaxWidth,
  },
});
