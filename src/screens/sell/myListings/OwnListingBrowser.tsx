import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ownListingsApi} from '../../../api/ownListingsApi';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {PagedList} from '../../../components/PagedList';
import {QueryOfflineBanner} from '../../../components/QueryOfflineBanner';
import {TwoPane} from '../../../components/TwoPane';
import {ListingDetail} from '../../../features/listings/detail/ListingDetail';
import {POLLING_INTERVAL_MS} from '../../../hooks/QueryState';
import {useCachedList} from '../../../hooks/useCachedList';
import {useIsCompactList} from '../../../hooks/useIsCompactList';
import {usePaneSelection} from '../../../hooks/usePaneSelection';
import {OwnListingActions} from './OwnListingActions';
import {OwnListingCard} from './OwnListingCard';
import {useListingActions} from './useListingActions';

interface OwnListingBrowserProps {
  /** Rendered at the top of the list pane. */
  header: ReactNode;
  onSell: () => void;
}

export function OwnListingBrowser({header, onSell}: OwnListingBrowserProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listings = useCachedList(
    ownListingsApi.endpoints.listOwnListings,
    undefined,
    {pollingIntervalMs: POLLING_INTERVAL_MS},
  );
  const {selectedId, openItem} = usePaneSelection(listings.data, listingId =>
    navigation.navigate('ListingDetail', {listingId}),
  );
  const {startAction, confirmation} = useListingActions();
  const isCompact = useIsCompactList();
  const selectedListing = listings.data?.find(({id}) => id === selectedId);

  return (
    <TwoPane
      list={
        <>
          {header}
          <QueryOfflineBanner query={listings} />
          <PagedList
            list={listings}
            ListHeaderComponent={
              <OfflineNotice message={t('sell.mine.offline')} />
            }
            renderItem={({item}) => (
              <OwnListingCard
                listing={item}
                isSelected={item.id === selectedId}
                isCompact={isCompact}
                onOpen={openItem}
                onAction={startAction}
              />
            )}
            errorTitle={t('sell.mine.errorTitle')}
            emptyState={{
              icon: 'sell',
              title: t('sell.mine.emptyTitle'),
              message: t('sell.mine.emptyMessage'),
              action: {label: t('sell.title'), onPress: onSell},
            }}
          />
          {confirmation}
        </>
      }
      detail={
        selectedListing && (
          <ListingDetail
            key={selectedId}
            listingId={selectedListing.id}
            actions={
              isCompact && (
                <OwnListingActions
                  listing={selectedListing}
                  onAction={startAction}
                />
              )
            }
          />
        )
      }
    />
  );
}
