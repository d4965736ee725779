import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {TextLink} from '../../../components/TextLink';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {countCalendarDays} from '../../../domain/indiaCalendar';
import {spacing} from '../../../theme/metrics';

interface OwnListingActivityProps {
  listing: Schemas['OwnListing'];
  /** Shows only the counts. */
  isCompact: boolean;
}

/** What the status means for the seller, then the views, enquiries and days left. */
export function OwnListingActivity({
  listing,
  isCompact,
}: OwnListingActivityProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const daysLeft = useDaysLeftLabel(listing);
  const {id, status, views, enquiryCount, postedAt} = listing;
  const note =
    status === 'pending' || status === 'expired'
      ? t(`sell.mine.note.${status}`)
      : listing.rejectionReason;

  return (
    <View
      style={[
        styles.container,
        isCompact && postedAt !== null && styles.compact,
      ]}>
      {note && !isCompact ? (
        <AppText
          variant="caption"
          color="textSecondary"
          style={[styles.note, postedAt === null && styles.lastNote]}>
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
  // The link's touch target supplies the card's bottom padding.
  compact: {marginBottom: -spacing.sm},
  lastNote: {paddingBottom: spacing.sm},
  note: {paddingTop: spacing.sm},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
  },
});
