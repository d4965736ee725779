import {useTranslation} from 'react-i18next';
import {MessageState} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {ConversationSkeleton} from './ConversationSkeleton';
import {ConversationView} from './ConversationView';
import {useConversation, type EnquiryTarget} from './useConversation';

interface EnquiryDetailProps {
  target: EnquiryTarget;
  /** Omit it in a detail pane. */
  onBack?: () => void;
}

/** Only a malformed link fails validation. */
const MISSING_CODES = ['NOT_FOUND', 'VALIDATION_FAILED'];
/** Failures that a retry cannot change. */
const REFUSAL_CODES = [
  ...MISSING_CODES,
  'LISTING_UNAVAILABLE',
  'ENQUIRY_BLOCKED',
  'OWN_CONTENT',
];

export function EnquiryDetail({target, onBack}: EnquiryDetailProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useConversation(target);
  const header = (
    <ScreenHeader title={t('enquiries.enquiry')} onBack={onBack} />
  );

  if (query.error && REFUSAL_CODES.includes(query.error.errorCode)) {
    return (
      <>
        {header}
        <MessageState
          icon="speaker-notes-off"
          title={t('enquiries.unavailableTitle')}
          message={
            MISSING_CODES.includes(query.error.errorCode)
              ? t('enquiries.missingMessage')
              : getErrorMessage(query.error)
          }
          action={onBack && {label: t('common.back'), onPress: onBack}}
        />
      </>
    );
  }
  return (
    <>
      {!query.data && header}
      <QueryContent
        query={query}
        skeleton={<ConversationSkeleton />}
        errorTitle={t('enquiries.errorTitle')}>
        {conversation => (
          <ConversationView
            conversation={conversation}
            // Beside the inbox, the list pane has the banner.
            banner={onBack && <QueryOfflineBanner query={query} />}
            onBack={onBack}
          />
        )}
      </QueryContent>
    </>
  );
}
