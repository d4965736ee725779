import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {MessageState} from '../../components/MessageState';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ReadingColumn} from '../../components/ReadingColumn';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SkeletonRows} from '../../components/SkeletonRows';
import {TopTabs} from '../../components/TopTabs';
import type {VehicleSnapshot} from '../../domain/vehicleSnapshot';
import {useIsRestored} from '../../hooks/useIsRestored';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {ScreenProps} from '../../navigation/routeTypes';
import {useAppSelector} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';
import {RefreshFailureNotice} from './RefreshFailureNotice';
import {ShortlistCard} from './ShortlistCard';
import {useShortlistEntries} from './useShortlistEntries';

const KINDS = ['model', 'listing'] as const;

export function ShortlistScreen({navigation}: ScreenProps<'Shortlist'>) {
  const {t} = useTranslation();
  const isRestored = useIsRestored('shortlist');
  const vehicles = useAppSelector(state => state.shortlist.vehicles);
  const [kind, setKind] = useState<VehicleSnapshot['kind']>(
    vehicles[0]?.kind ?? 'model',
  );
  const {entries, query} = useShortlistEntries(kind);
  const refreshControl = useRefreshControl(query.refetch);

  const emptyState = (
    <MessageState
      icon="favorite-border"
      title={t('shortlist.emptyTitle')}
      message={t(`shortlist.emptyMessage.${kind}`)}
      action={{
        label: t(`shortlist.browse.${kind}`),
        onPress: () =>
          navigation.popTo('Tabs', {
            screen: 'Research',
            params: {segment: kind === 'model' ? 'newCars' : 'usedCars'},
          }),
      }}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('shortlist.title')} onBack={navigation.goBack} />
      <QueryOfflineBanner query={query} />
      <ReadingColumn>
        <TopTabs
          options={KINDS.map(value => ({
            value,
            label: `${t(`shortlist.kinds.${value}`)} (${vehicles.filter(vehicle => vehicle.kind === value).length})`,
          }))}
          value={kind}
          onChange={setKind}
        />
        {isRestored ? (
          <FlatList
            data={entries}
            keyExtractor={entry => entry.vehicle.id}
            renderItem={({item}) => <ShortlistCard entry={item} />}
            refreshControl={refreshControl}
            ListHeaderComponent={
              query.error && !query.data && entries.length > 0 ? (
                <RefreshFailureNotice onRetry={query.refetch} />
              ) : null
            }
            ListEmptyComponent={emptyState}
            contentContainerStyle={styles.content}
          />
        ) : (
          <SkeletonRows />
        )}
      </ReadingColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
