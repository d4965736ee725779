import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {TextLink} from '../../../components/TextLink';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {countCalendarDays} from '../../../domain/indiaCalendar';
import {useIsCompactList} from '../../../hooks/useIsCompactList';
import {spacing} from '../../../theme/metrics';

interface OwnListingActivityProps {
  listing: Schemas['OwnListing'];
}

/** What the status means for the seller, then the views, enquiries and days left. */
export function OwnListingActivity({listing}: OwnListingActivityProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactList();
  const daysLeft = useDaysLeftLabel(listing);
  const {id, status, views, enquiryCount, postedAt} = listing;
  const statusNote =
    status === 'pending' || status === 'expired'
      ? t(`sell.mine.note.${status}`)
      : listing.rejectionReason;
  // A compact card has no room for the days left beside the counts.
  const note = statusNote ?? (isCompact ? daysLeft : null);

  return (
    <View style={[styles.container, postedAt === null && styles.noteOnly]}>
      {note ? (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      ) : null}
      {postedAt !== null && (
        <View style={styles.counts}>
          <AppText variant="caption" color="textSecondary">
            {t('sell.mine.views', {
              count: views,
              value: formatIndianNumber(views),
            })}
            {' ·'}
          </AppText>
          <TextLink
            variant="caption"
            label={t('sell.mine.enquiries', {count: enquiryCount})}
            onPress={() => navigation.navigate('Inbox', {listingId: id})}
          />
          {daysLeft !== null && !isCompact && (
            <AppText variant="caption" color="textSecondary">
              · {daysLeft}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

function useDaysLeftLabel({
  status,
  expiresAt,
}: Schemas['OwnListing']): string | null {
  const {t} = useTranslation();
  if (status !== 'live' || !expiresAt) {
    return null;
  }
  const count = countCalendarDays(Date.now(), expiresAt);
  return count > 0
    ? t('sell.mine.daysLeft', {count})
    : t('sell.mine.endsToday');
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 2},
  noteOnly: {paddingBottom: spacing.sm},
  note: {paddingTop: spacing.sm},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
  },
});
