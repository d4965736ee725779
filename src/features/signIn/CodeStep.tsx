import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {isConnectionFailure, toApiFailure} from '../../api/ApiFailure';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {showToast} from '../../components/showToast';
import {TextLink} from '../../components/TextLink';
import {formatMobileNumber} from '../../domain/formatMobileNumber';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {signIn} from '../../store/sessionThunks';
import {useAppDispatch} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';
import {OTP_CODE_LENGTH, OtpCodeField} from './OtpCodeField';
import {ResendControl} from './ResendControl';

export interface OtpDelivery {
  phone: string;
  /** When another code can be requested, in epoch milliseconds. */
  resendTime: number;
}

interface CodeStepProps {
  delivery: OtpDelivery;
  submitLabel?: string;
  onResend: () => Promise<void>;
  onChangeNumber: () => void;
}

export function CodeStep({
  delivery: {phone, resendTime},
  submitLabel,
  onResend,
  onChangeNumber,
}: CodeStepProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(message: string): void {
    setErrorMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function verifyCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < OTP_CODE_LENGTH) {
      showError(t('account.signIn.codeIncomplete'));
      return;
    }
    setIsVerifying(true);
    try {
      await dispatch(signIn({phone, code: enteredCode}));
    } catch (error) {
      showError(getErrorMessage(error));
      // A code that did not reach the server stays, for a retry.
      if (!isConnectionFailure(toApiFailure(error))) {
        setCode('');
      }
    }
    setIsVerifying(false);
  }

  function handleCodeChange(nextCode: string): void {
    if (isVerifying || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === OTP_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  async function resendCode(): Promise<void> {
    try {
      await onResend();
      setCode('');
      setErrorMessage(undefined);
      showToast('success', t('account.signIn.codeResent'));
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  return (
    <View style={styles.step}>
      <View style={styles.recipient}>
        <AppText color="textSecondary">
          {t('account.signIn.sentTo', {phone: formatMobileNumber(phone)})} ·
        </AppText>
        <TextLink
          label={t('account.signIn.change')}
          accessibilityLabel={t('account.signIn.changeNumber')}
          onPress={onChangeNumber}
        />
      </View>
      <OtpCodeField
        value={code}
        isInvalid={errorMessage !== undefined}
        onChange={handleCodeChange}
      />
      {errorMessage && (
        <AppText
          role="alert"
          variant="label"
          color="danger"
          style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <ResendControl resendTime={resendTime} onResend={resendCode} />
      <Button
        label={submitLabel ?? t('account.signIn.verify')}
        isLoading={isVerifying}
        onPress={() => verifyCode(code)}
      />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {t('account.signIn.numberPrivacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than its text, so the row moves up to the title.
  step: {gap: spacing.xs, marginTop: -spacing.sm},
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  error: {marginTop: spacing.xs},
  note: {marginTop: spacing.xs, textAlign: 'center'},
});
