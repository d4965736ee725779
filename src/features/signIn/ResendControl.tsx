import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TextLink} from '../../components/TextLink';
import {usePendingAction} from '../../hooks/usePendingAction';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import {useSecondsUntil} from './useSecondsUntil';

interface ResendControlProps {
  resendTime: number;
  onResend: () => Promise<void>;
}

export function ResendControl({resendTime, onResend}: ResendControlProps) {
  const {t} = useTranslation();
  const remainingSeconds = useSecondsUntil(resendTime);
  const {isPending, runAction} = usePendingAction(onResend);

  return (
    <View style={styles.row}>
      {remainingSeconds > 0 ? (
        <AppText variant="caption" color="textSecondary">
          {t('account.signIn.resendIn', {time: formatTimer(remainingSeconds)})}
        </AppText>
      ) : (
        <TextLink label={t('account.signIn.resend')} onPress={runAction} />
      )}
      {isPending && <ActivityIndicator color={colors.accent} />}
    </View>
  );
}

function formatTimer(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
