import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {settingsApi} from '../../api/settingsApi';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Icon, type IconName} from '../../components/Icon';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useExternalLink} from '../../hooks/useExternalLink';
import {spacing} from '../../theme/metrics';

/** At normal text size, two cards fit side by side on a 360 dp phone. */
const MIN_CARD_WIDTH = 150;

interface HelplineCardProps {
  icon: IconName;
  title: string;
  caption: string;
  url: string;
  phone: string;
  missingAppTitle: string;
}

/** Each card is hidden until the operator has set its number. */
export function HelplineCards() {
  const {t} = useTranslation();
  const {data} = useCachedQuery(settingsApi.endpoints.getSettings, undefined);
  const {helplinePhone, helplineHours, messagingPhone} = data ?? {};

  if (!helplinePhone && !messagingPhone) {
    return null;
  }
  return (
    <View style={styles.cards}>
      {helplinePhone ? (
        <HelplineCard
          icon="call"
          title={t('account.helpline.call')}
          caption={helplineHours || t('account.helpline.callCaption')}
          url={`tel:${helplinePhone}`}
          phone={helplinePhone}
          missingAppTitle={t('dealers.cannotCall')}
        />
      ) : null}
      {messagingPhone ? (
        <HelplineCard
          icon="chat"
          title={t('account.helpline.message')}
          caption={t('account.helpline.messageCaption')}
          url={createWhatsAppUrl(
            messagingPhone,
            t('account.helpline.prefilledMessage'),
          )}
          phone={messagingPhone}
          missingAppTitle={t('account.helpline.noWhatsApp')}
        />
      ) : null}
    </View>
  );
}

function HelplineCard({
  icon,
  title,
  caption,
  url,
  phone,
  missingAppTitle,
}: HelplineCardProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {openLink, fallbackDialogProps} = useExternalLink({
    url,
    fallback: {
      title: missingAppTitle,
      text: phone,
      copyLabel: t('dealers.copyNumber'),
    },
  });

  return (
    <>
      <Card
        accessibilityLabel={`${title}, ${caption}`}
        padding={12}
        onPress={openLink}
        style={[styles.card, {flexBasis: MIN_CARD_WIDTH * fontScale}]}>
        <Icon name={icon} color="accent" />
        <View style={styles.text}>
          <AppText weight="semiBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </Card>
      <ConfirmDialog {...fallbackDialogProps} />
    </>
  );
}

function createWhatsAppUrl(phone: string, message: string): string {
  return `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(message)}`;
}

const styles = StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 66,
  },
  text: {flex: 1},
});
