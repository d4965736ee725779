import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {CountBadge} from '../../components/CountBadge';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {MediaPhoto} from '../../components/MediaPhoto';
import {countCalendarDays} from '../../domain/indiaCalendar';
import {useFormat} from '../../hooks/useFormat';
import {radii, sizes, spacing} from '../../theme/metrics';

interface EnquiryRowProps {
  enquiry: Schemas['Enquiry'];
  isSelected: boolean;
  isCompact: boolean;
  onPress: () => void;
}

export function EnquiryRow({
  enquiry,
  isSelected,
  isCompact,
  onPress,
}: EnquiryRowProps) {
  const {t} = useTranslation();
  const {formatClockTime, formatRelativeDay} = useFormat();
  const {side, lastMessage, lastMessageAt, unreadCount} = enquiry;
  const isUnread = unreadCount > 0;
  const name = enquiry.otherPartyName || t('enquiries.unnamedUser');
  const time =
    countCalendarDays(lastMessageAt, Date.now()) > 0
      ? formatRelativeDay(lastMessageAt)
      : formatClockTime(lastMessageAt);

  /** Undefined under a listing's header, which already names the subject. */
  function getSubjectLabel(): string | undefined {
    if (enquiry.dealer) {
      return side === 'buyer' ? t('enquiries.dealer') : enquiry.dealer.name;
    }
    return side === 'buyer'
      ? (enquiry.listing?.title ?? t('enquiries.listingInReview'))
      : undefined;
  }

  function getPreview(): string {
    if (enquiry.isBlockedByCaller) {
      return t('enquiries.blockedPreview');
    }
    if (lastMessage?.isRemoved) {
      return t('enquiries.removedMessage');
    }
    return lastMessage?.senderSide === side
      ? t('enquiries.ownPreview', {message: lastMessage.message})
      : (lastMessage?.message ?? '');
  }

  const subjectLabel = getSubjectLabel();
  const preview = getPreview();
  const unreadLabel = isUnread && t('enquiries.unread', {count: unreadCount});
  const warningLabel = lastMessage?.fraudSignal && t('enquiries.possibleFraud');

  return (
    <Card
      accessibilityLabel={[
        name,
        subjectLabel,
        unreadLabel,
        warningLabel,
        preview,
        time,
      ]
        .filter(Boolean)
        .join(', ')}
      isSelected={isSelected}
      onPress={onPress}
      padding={spacing.sm}
      style={styles.row}>
      {!isCompact && <EnquiryImage enquiry={enquiry} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText weight="semiBold" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={isUnread ? 'accent' : 'textSecondary'}>
            {time}
          </AppText>
        </View>
        {subjectLabel && (
          <AppText variant="caption" numberOfLines={1}>
            {subjectLabel}
          </AppText>
        )}
        <View style={styles.line}>
          {warningLabel && <Icon name="gpp-maybe" size={16} color="danger" />}
          <AppText
            variant="label"
            weight={isUnread ? 'medium' : 'regular'}
            color={isUnread ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            style={styles.text}>
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

function EnquiryImage({enquiry}: Pick<EnquiryRowProps, 'enquiry'>) {
  if (enquiry.side === 'seller') {
    return <Avatar name={enquiry.otherPartyName} />;
  }
  return enquiry.listing ? (
    <MediaPhoto
      path={enquiry.listing.coverUrl}
      aspectRatio={1}
      borderRadius={radii.thumbnail}
      style={styles.photo}
    />
  ) : (
    <IconCircle icon="storefront" diameter={sizes.button} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: sizes.button},
  text: {flex: 1},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 22,
  },
});
