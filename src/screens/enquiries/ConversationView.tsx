import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {KeyboardInsetView} from '../../components/KeyboardInsetView';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useWatchedListings} from '../../features/liveUpdates/useWatchedListings';
import {
  ReportSheet,
  type ReportTarget,
} from '../../features/reports/ReportSheet';
import {BlockedNotice} from './BlockedNotice';
import {CallIconButton} from './CallIconButton';
import {ConversationMenu} from './ConversationMenu';
import {MessageComposer} from './MessageComposer';
import {MessageList} from './MessageList';
import {SubjectCard} from './SubjectCard';
import type {Conversation} from './useConversation';
import {useEnquiryBlock} from './useEnquiryBlock';
import {useOutbox} from './useOutbox';
import {useReadMarker} from './useReadMarker';
import {useSuggestions} from './useSuggestions';

interface ConversationViewProps {
  conversation: Conversation;
  /** Rendered under the header. */
  banner: ReactNode;
  onBack?: () => void;
}

export function ConversationView({
  conversation,
  banner,
  onBack,
}: ConversationViewProps) {
  const {t} = useTranslation();
  const {enquiry, subject, sellerPhone} = conversation;
  const name = subject.otherPartyName || t('enquiries.unnamedUser');
  const outbox = useOutbox(conversation);
  const suggestions = useSuggestions(conversation, outbox.messages);
  const setBlock = useEnquiryBlock();
  const [overlay, setOverlay] = useState<'menu' | 'blockConfirmation'>();
  const [reportTarget, setReportTarget] = useState<ReportTarget>();
  useReadMarker(conversation);
  useWatchedListings(subject.listing ? [subject.listing.id] : []);

  const closeOverlay = () => setOverlay(undefined);
  const confirmBlock = () => setOverlay('blockConfirmation');

  function openMenu(): void {
    Keyboard.dismiss();
    setOverlay('menu');
  }

  function reportMessage(messageId: string): void {
    Keyboard.dismiss();
    closeOverlay();
    setReportTarget({targetType: 'message', targetId: messageId});
  }

  return (
    <KeyboardInsetView>
      <ScreenHeader
        title={name}
        onBack={onBack}
        trailing={
          <>
            {sellerPhone && <CallIconButton phone={sellerPhone} />}
            {enquiry && (
              <IconButton
                icon="more-vert"
                label={t('enquiries.options')}
                onPress={openMenu}
              />
            )}
          </>
        }
      />
      {banner}
      <SubjectCard subject={subject} />
      <MessageList
        conversation={conversation}
        outbox={outbox}
        onReport={reportMessage}
        onBlock={enquiry?.isBlockedByCaller ? undefined : confirmBlock}
      />
      {enquiry?.isBlockedByCaller || enquiry?.isBlockedByOtherParty ? (
        <BlockedNotice enquiry={enquiry} name={name} />
      ) : (
        <MessageComposer
          draftKey={outbox.draftKey}
          suggestions={suggestions}
          onSend={outbox.sendMessage}
        />
      )}
      <ConversationMenu
        isOpen={overlay === 'menu'}
        onClose={closeOverlay}
        conversation={conversation}
        name={name}
        onReport={reportMessage}
        onBlock={confirmBlock}
      />
      {enquiry && (
        <ConfirmDialog
          isOpen={overlay === 'blockConfirmation'}
          title={t('enquiries.blockTitle', {name})}
          message={t('enquiries.blockMessage')}
          confirmLabel={t('enquiries.block')}
          isDestructive
          onConfirm={() => setBlock(enquiry.id, true).then(closeOverlay)}
          onCancel={closeOverlay}
        />
      )}
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(undefined)}
      />
    </KeyboardInsetView>
  );
}
