import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {settingsApi} from '../../api/settingsApi';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Icon, type IconName} from '../../components/Icon';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useCallLink} from '../../hooks/useCallLink';
import {useExternalLink, type ExternalLink} from '../../hooks/useExternalLink';
import {spacing} from '../../theme/metrics';

/** At normal text size, two cards fit side by side on a 360 dp phone. */
const MIN_CARD_WIDTH = 150;

interface HelplineCardProps {
  icon: IconName;
  title: string;
  caption: string;
  link: ExternalLink;
}

/** Each card is hidden until the operator has set its number. */
export function HelplineCards() {
  const {data} = useCachedQuery(settingsApi.endpoints.getSettings, undefined);
  const {helplinePhone, helplineHours, messagingPhone} = data ?? {};

  if (!helplinePhone && !messagingPhone) {
    return null;
  }
  return (
    <View style={styles.cards}>
      {helplinePhone ? (
        <CallCard phone={helplinePhone} hours={helplineHours} />
      ) : null}
      {messagingPhone ? <WhatsAppCard phone={messagingPhone} /> : null}
    </View>
  );
}

function CallCard({phone, hours}: {phone: string; hours?: string | null}) {
  const {t} = useTranslation();
  const link = useCallLink(phone);
  return (
    <HelplineCard
      icon="call"
      title={t('account.helpline.call')}
      caption={hours || t('account.helpline.callCaption')}
      link={link}
    />
  );
}

function WhatsAppCard({phone}: {phone: string}) {
  const {t} = useTranslation();
  const text = encodeURIComponent(t('account.helpline.prefilledMessage'));
  const link = {
    url: `whatsapp://send?phone=${phone.replace('+', '')}&text=${text}`,
    fallback: {
      title: t('account.helpline.noWhatsApp'),
      text: phone,
      copyLabel: t('dealers.copyNumber'),
    },
  };
  return (
    <HelplineCard
      icon="chat"
      title={t('account.helpline.message')}
      caption={t('account.helpline.messageCaption')}
      link={link}
    />
  );
}

function HelplineCard({icon, title, caption, link}: HelplineCardProps) {
  const {fontScale} = useWindowDimensions();
  const {openLink, fallbackDialogProps} = useExternalLink(link);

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
          <View style={styles.caption}>
            {/* Hours such as "Mon–Sat, 9 am – 7 pm" wrap at the comma. */}
            {caption.split(/(?<=,) /).map((phrase, phraseIndex) => (
              <AppText
                key={phraseIndex}
                variant="caption"
                color="textSecondary"
                style={styles.phrase}>
                {phrase}
              </AppText>
            ))}
          </View>
        </View>
      </Card>
      <ConfirmDialog {...fallbackDialogProps} />
    </>
  );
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
  caption: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 3},
  phrase: {flexShrink: 1},
});
