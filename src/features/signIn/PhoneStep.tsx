import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {OfflineNotice} from '../../components/OfflineNotice';
import {TextField} from '../../components/TextField';
import {TextLink} from '../../components/TextLink';
import {parseMobileNumber} from '../../domain/parseMobileNumber';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePendingAction} from '../../hooks/usePendingAction';
import {spacing} from '../../theme/metrics';
import type {LegalDocumentName} from '../legal/LegalDocument';

const COUNTRY_CODE = '+91';

interface PhoneStepProps {
  initialPhone?: string;
  isSessionExpired: boolean;
  /** Receives the number in E.164, and rejects if no code was sent. */
  onSubmit: (phone: string) => Promise<void>;
  onOpenDocument: (documentName: LegalDocumentName) => void;
}

export function PhoneStep({
  initialPhone = '',
  isSessionExpired,
  onSubmit,
  onOpenDocument,
}: PhoneStepProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [text, setText] = useState(initialPhone.replace(COUNTRY_CODE, ''));
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = usePendingAction(submitPhone);

  function submitPhone(): Promise<void> | void {
    const phone = parseMobileNumber(text);
    if (!phone) {
      return setErrorMessage(t('account.signIn.phoneInvalid'));
    }
    setErrorMessage(undefined);
    return onSubmit(phone).catch(error =>
      setErrorMessage(getErrorMessage(error)),
    );
  }

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  return (
    <>
      <AppText color="textSecondary">
        {t(`account.signIn.${isSessionExpired ? 'sessionExpired' : 'intro'}`)}
      </AppText>
      <TextField
        autoFocus
        label={t('account.signIn.phoneLabel')}
        hint={t('account.signIn.numberUse')}
        error={errorMessage}
        prefix={COUNTRY_CODE}
        keyboardType="phone-pad"
        autoComplete="tel-national"
        textContentType="telephoneNumber"
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={submission.runAction}
      />
      <View>
        <Button
          label={t('account.signIn.sendCode')}
          isLoading={submission.isPending}
          isDisabled={isOffline}
          onPress={submission.runAction}
        />
        <OfflineNotice message={t('account.signIn.offline')} />
        <View style={styles.agreement}>
          <AppText variant="caption" color="textSecondary">
            {t('account.signIn.agreement')}
          </AppText>
          <View style={styles.links}>
            <TextLink
              variant="caption"
              label={t('account.legal.terms')}
              onPress={() => onOpenDocument('terms')}
            />
            <AppText variant="caption" color="textSecondary">
              {t('account.signIn.conjunction')}
            </AppText>
            <TextLink
              variant="caption"
              label={t('account.legal.privacy')}
              onPress={() => onOpenDocument('privacy')}
            />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  agreement: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: spacing.md,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
