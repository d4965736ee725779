import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {listingsApi, type ListingFilters} from '../../api/listingsApi';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {SkeletonRows} from '../../components/SkeletonRows';
import {TwoPane} from '../../components/TwoPane';
import {POLLING_INTERVAL_MS} from '../../hooks/QueryState';
import {useCachedList} from '../../hooks/useCachedList';
import {useIsTwoPane} from '../../hooks/useIsTwoPane';
import {usePaneSelection} from '../../hooks/usePaneSelection';
import {ListingDetail} from './detail/ListingDetail';
import {ListingFilterChips} from './filters/ListingFilterChips';
import {useListingFilters} from './filters/useListingFilters';
import {ListingCard} from './ListingCard';
import {NewListingsButton} from './NewListingsButton';
import {useEmptyListingsState} from './useEmptyListingsState';
import {useVisibleListingUpdates} from './useVisibleListingUpdates';

interface UsedListingBrowserProps {
  /** Rendered at the top of the list pane. */
  header: ReactNode;
  vehicleType: Schemas['VehicleType'];
  initialFilters?: Pick<ListingFilters, 'brandId' | 'modelId'>;
}

export function UsedListingBrowser({
  header,
  vehicleType,
  initialFilters,
}: UsedListingBrowserProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTwoPane = useIsTwoPane();
  const filterState = useListingFilters(vehicleType, initialFilters);
  const {filters} = filterState;
  const listings = useCachedList(listingsApi.endpoints.listListings, filters, {
    pollingIntervalMs: POLLING_INTERVAL_MS,
  });
  // A link can carry a malformed id, which no retry would mend.
  const {brandId, modelId} = listings.error?.fieldErrors ?? {};
  const hasInvalidId = Boolean(brandId ?? modelId);
  const emptyState = useEmptyListingsState(filterState, hasInvalidId);
  const trackViewableItems = useVisibleListingUpdates(filters, listings);
  const openListingRoute = useCallback(
    (listingId: string) => navigation.navigate('ListingDetail', {listingId}),
    [navigation],
  );
  const {selectedId, openItem} = usePaneSelection(
    listings.data,
    openListingRoute,
  );
  const [restartCount, setRestartCount] = useState(0);

  async function showNewListings(): Promise<void> {
    await listings.refetch();
    setRestartCount(count => count + 1);
  }

  return (
    <TwoPane
      list={
        <>
          {header}
          <ListingFilterChips
            filterState={filterState}
            isModelFirst={initialFilters !== undefined}
          />
          <QueryOfflineBanner query={listings} />
          {/* A new key returns to the top of the list. */}
          <View
            key={JSON.stringify([filters, restartCount])}
            style={styles.list}>
            <PagedList
              list={hasInvalidId ? {...listings, data: []} : listings}
              renderItem={({item}) => (
                <ListingCard
                  listing={item}
                  onPress={openItem}
                  isSelected={item.id === selectedId}
                  isCompact={isTwoPane}
                />
              )}
              onViewableItemsChanged={trackViewableItems}
              skeleton={
                <SkeletonRows photoPosition={isTwoPane ? 'left' : 'top'} />
              }
              errorTitle={t(`research.errorTitle.${vehicleType}`)}
              emptyState={emptyState}
            />
            {listings.pageCount > 1 && (
              <NewListingsButton
                filters={filters}
                firstListing={listings.data?.[0]}
                onPress={showNewListings}
              />
            )}
          </View>
        </>
      }
      detail={
        selectedId && <ListingDetail key={selectedId} listingId={selectedId} />
      }
    />
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
