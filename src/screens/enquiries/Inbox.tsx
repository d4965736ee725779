import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {enquiriesApi} from '../../api/enquiriesApi';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SkeletonRows} from '../../components/SkeletonRows';
import {TwoPane} from '../../components/TwoPane';
import {POLLING_INTERVAL_MS} from '../../hooks/QueryState';
import {useCachedList} from '../../hooks/useCachedList';
import {usePaneSelection} from '../../hooks/usePaneSelection';
import {spacing} from '../../theme/metrics';
import {EnquiryDetail} from './EnquiryDetail';
import {EnquiryGroupCard} from './EnquiryGroupCard';
import {groupEnquiries} from './groupEnquiries';

interface InboxProps {
  /** Limits the inbox to one of the user's listings. */
  listingId: string | undefined;
  onBack: () => void;
}

const SIDE_FILTERS = ['all', 'buyer', 'seller'] as const;

export function Inbox({listingId, onBack}: InboxProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof SIDE_FILTERS)[number]>('all');
  const enquiries = useCachedList(
    enquiriesApi.endpoints.listEnquiries,
    listingId || filter === 'all' ? {listingId} : {side: filter},
    {pollingIntervalMs: POLLING_INTERVAL_MS},
  );
  const groups = useMemo(
    () => enquiries.data && groupEnquiries(enquiries.data),
    [enquiries.data],
  );
  const openRoute = useCallback(
    (enquiryId: string) => navigation.navigate('Enquiry', {enquiryId}),
    [navigation],
  );
  const {selectedId, openItem} = usePaneSelection(enquiries.data, openRoute);

  const emptyAction =
    listingId || filter === 'seller'
      ? {
          label: t('enquiries.openMyListings'),
          onPress: () =>
            navigation.navigate('MyListings', undefined, {pop: true}),
        }
      : {
          label: t('enquiries.browseUsed'),
          onPress: () =>
            navigation.navigate(
              'Tabs',
              {screen: 'Research', params: {segment: 'usedCars'}},
              {pop: true},
            ),
        };

  return (
    <TwoPane
      list={
        <>
          <ScreenHeader
            title={t(listingId ? 'enquiries.listingInbox' : 'enquiries.inbox')}
            onBack={onBack}
          />
          {!listingId && (
            <SegmentedControl
              options={SIDE_FILTERS.map(value => ({
                value,
                label: t(`enquiries.filter.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
              style={styles.filter}
            />
          )}
          <QueryOfflineBanner query={enquiries} />
          <PagedList
            key={filter}
            list={{...enquiries, data: groups}}
            renderItem={({item}) => (
              <EnquiryGroupCard
                group={item}
                selectedId={selectedId}
                onPress={openItem}
              />
            )}
            skeleton={<SkeletonRows photoPosition="none" />}
            errorTitle={t('enquiries.inboxErrorTitle')}
            emptyState={{
              icon: 'forum',
              title: t('enquiries.emptyTitle'),
              message: t(
                `enquiries.emptyMessage.${listingId ? 'seller' : filter}`,
              ),
              action: emptyAction,
            }}
          />
        </>
      }
      detail={
        selectedId && (
          <EnquiryDetail key={selectedId} target={{enquiryId: selectedId}} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: {marginHorizontal: spacing.gutter, marginBottom: spacing.sm},
});
