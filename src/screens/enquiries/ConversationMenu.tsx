import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MenuRow} from '../../components/MenuRow';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Sheet} from '../../components/Sheet';
import {useIsOffline} from '../../hooks/useIsOffline';
import type {Conversation} from './useConversation';
import {useEnquiryBlock} from './useEnquiryBlock';

interface ConversationMenuProps {
  isOpen: boolean;
  onClose: () => void;
  conversation: Conversation;
  name: string;
  onReport: (messageId: string) => void;
  onBlock: () => void;
}

export function ConversationMenu({
  isOpen,
  onClose,
  conversation: {enquiry, messages, side},
  name,
  onReport,
  onBlock,
}: ConversationMenuProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const setBlock = useEnquiryBlock();
  const lastReceived = messages.find(
    ({senderSide, isRemoved}) => senderSide !== side && !isRemoved,
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={name}>
      <View>
        {lastReceived && (
          <MenuRow
            icon="flag"
            label={t('enquiries.reportLastMessage')}
            onPress={() => onReport(lastReceived.id)}
          />
        )}
        {enquiry?.isBlockedByCaller ? (
          <MenuRow
            icon="lock-open"
            label={t('enquiries.unblock')}
            isDisabled={isOffline}
            onPress={() => {
              onClose();
              setBlock(enquiry.id, false);
            }}
          />
        ) : (
          <MenuRow
            icon="block"
            label={t('enquiries.block')}
            isDestructive
            isDisabled={isOffline}
            onPress={onBlock}
          />
        )}
      </View>
      <OfflineNotice message={t('enquiries.blockOffline')} />
    </Sheet>
  );
}
