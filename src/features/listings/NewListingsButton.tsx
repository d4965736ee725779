import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {listingsApi, type ListingFilters} from '../../api/listingsApi';
import {Button} from '../../components/Button';
import {POLLING_INTERVAL_MS} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {radii, spacing} from '../../theme/metrics';

interface NewListingsButtonProps {
  filters: ListingFilters;
  firstListing: Schemas['ListingSummary'] | undefined;
  onPress: () => Promise<void>;
}

/** Floats over a list of several pages, once a matching listing has been posted since. */
export function NewListingsButton({
  filters,
  firstListing,
  onPress,
}: NewListingsButtonProps) {
  const {t} = useTranslation();
  const {data: latestPostedAt} = useCachedQuery(
    listingsApi.endpoints.getLatestPostedAt,
    filters,
    {pollingIntervalMs: POLLING_INTERVAL_MS, isPersisted: false},
  );
  // Other sorts do not start with the latest listing; the first poll is their baseline.
  const [baseline, setBaseline] = useState(
    filters.sort === 'newest' ? firstListing?.postedAt : undefined,
  );
  if (baseline === undefined && latestPostedAt !== undefined) {
    setBaseline(latestPostedAt);
  }

  if (!latestPostedAt || latestPostedAt <= (baseline ?? latestPostedAt)) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.container}>
      <Button
        size="small"
        icon="arrow-upward"
        label={t('listings.newListings')}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', top: spacing.sm, alignSelf: 'center'},
  button: {
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.5)',
  },
});
