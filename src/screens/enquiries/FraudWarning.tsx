import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {TextLink} from '../../components/TextLink';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

interface FraudWarningProps {
  signal: NonNullable<Schemas['Message']['fraudSignal']>;
  readerSide: Schemas['EnquirySide'];
  onReport: () => void;
  onBlock?: () => void;
}

export function FraudWarning({
  signal,
  readerSide,
  onReport,
  onBlock,
}: FraudWarningProps) {
  const {t} = useTranslation();
  // A buyer is told to pay early; a seller, that a payment will bring money in.
  const advice = signal === 'otp' ? signal : readerSide;
  return (
    <View style={styles.warning}>
      <Icon name="gpp-maybe" size={20} color="danger" />
      <View style={styles.content}>
        <View accessible role="alert">
          <AppText weight="semiBold">
            {t(`enquiries.fraudAdvice.${advice}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t([
              `enquiries.fraudReason.${signal}`,
              'enquiries.fraudReason.advancePayment',
            ])}
          </AppText>
        </View>
        <View style={styles.actions}>
          <TextLink
            label={t('reports.report')}
            variant="label"
            onPress={onReport}
          />
          {onBlock && (
            <TextLink
              label={t('enquiries.block')}
              variant="label"
              onPress={onBlock}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.danger,
  },
  content: {flex: 1},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
});
