import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {TextLink} from '../../../components/TextLink';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {countCalendarDays} from '../../../domain/indiaCalendar';
import {spacing} from '../../../theme/metrics';

/** What the status means for the seller, then the views, enquiries and days left. */
export function OwnListingActivity({
  listing,
}: {
  listing: Schemas['OwnListing'];
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, status, views, enquiryCount, expiresAt, postedAt} = listing;
  const note =
    status === 'pending' || status === 'expired'
      ? t(`sell.mine.note.${status}`)
      : listing.rejectionReason;
  const dayCount =
    status === 'live' && expiresAt
      ? countCalendarDays(Date.now(), expiresAt)
      : null;

  return (
    <View style={styles.container}>
      {note ? (
        <AppText
          variant="caption"
          color="textSecondary"
          style={[styles.note, postedAt === null && styles.lastLine]}>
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
          {dayCount !== null && (
            <AppText variant="caption" color="textSecondary">
              {'· '}
              {dayCount > 0
                ? t('sell.mine.daysLeft', {count: dayCount})
                : t('sell.mine.endsToday')}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 2},
  note: {paddingTop: spacing.sm},
  lastLine: {paddingBottom: spacing.sm},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
  },
});
