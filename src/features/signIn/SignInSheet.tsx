import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {accountApi} from '../../api/accountApi';
import {Sheet} from '../../components/Sheet';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {selectHasProfile} from '../../store/sessionSlice';
import {useAppSelector} from '../../store/storeHooks';
import type {LegalDocumentName} from '../legal/LegalDocument';
import {LegalSheet} from '../legal/LegalSheet';
import {CodeStep, type OtpDelivery} from './CodeStep';
import {NameStep} from './NameStep';
import {PhoneStep} from './PhoneStep';
import {useSignInController} from './SignInContext';

/** The app's one sign-in sheet, mounted at the root. Open it with `useRequireSignIn`. */
export function SignInSheet() {
  const {t} = useTranslation();
  const {request, finishRequest} = useSignInController();
  const isSignedIn = useCurrentUser() !== null;
  const hasProfile = useAppSelector(selectHasProfile);
  const [requestOtp] = accountApi.useRequestOtpMutation();
  // Outlives the sheet, so that a code that arrives after it was closed can be entered.
  const [delivery, setDelivery] = useState<OtpDelivery | null>(null);
  const [isChangingNumber, setIsChangingNumber] = useState(false);
  const [documentName, setDocumentName] = useState<LegalDocumentName>();

  if (isSignedIn && delivery) {
    setDelivery(null);
  }

  useEffect(() => {
    if (request && hasProfile) {
      finishRequest(true);
    }
  }, [request, hasProfile, finishRequest]);

  async function sendCode(phone: string): Promise<void> {
    const wasJustSent =
      delivery?.phone === phone && Date.now() < delivery.resendTime;
    if (!wasJustSent) {
      const {resendDelaySeconds} = await requestOtp(phone).unwrap();
      setDelivery({phone, resendTime: Date.now() + resendDelaySeconds * 1000});
    }
    setIsChangingNumber(false);
  }

  function getStep(): {title: string; content: ReactNode} {
    if (isSignedIn) {
      return {title: t('account.signIn.nameTitle'), content: <NameStep />};
    }
    if (delivery && !isChangingNumber) {
      return {
        title: t('account.signIn.codeTitle'),
        content: (
          <CodeStep
            delivery={delivery}
            submitLabel={request?.submitLabel}
            onResend={() => sendCode(delivery.phone)}
            onChangeNumber={() => setIsChangingNumber(true)}
          />
        ),
      };
    }
    return {
      title: t('account.signIn.title'),
      content: (
        <PhoneStep
          initialPhone={delivery?.phone ?? request?.phone}
          isSessionExpired={request?.isSessionExpired ?? false}
          onSubmit={sendCode}
          onOpenDocument={setDocumentName}
        />
      ),
    };
  }

  const {title, content} = getStep();
  return (
    <>
      <Sheet
        isOpen={request !== null && !hasProfile}
        title={title}
        onClose={() => finishRequest(false)}>
        {content}
      </Sheet>
      {documentName && (
        <LegalSheet
          documentName={documentName}
          onClose={() => setDocumentName(undefined)}
        />
      )}
    </>
  );
}
