import {useEffect, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {showToast} from '../../components/showToast';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {
  unsentMessageAdded,
  unsentMessageRemoved,
  type UnsentMessage,
} from '../../store/messageDraftsSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {deliverMessage} from './deliverMessage';
import type {Conversation} from './useConversation';

export interface Outbox {
  /** Identifies the user's draft and unsent messages in this conversation. */
  draftKey: string;
  /** The oldest first. */
  messages: Array<UnsentMessage & {isSending: boolean}>;
  sendMessage(text: string): void;
  retryMessage(message: UnsentMessage): void;
  discardMessage(messageId: string): void;
}

/** A message stays on the device until the server has confirmed it. */
export function useOutbox(conversation: Conversation): Outbox {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const userId = useCurrentUser()?.id;
  const draftKey = `${userId}:${getConversationId(conversation)}`;
  const unsentMessages = useAppSelector(
    state => state.messageDrafts.unsentMessages,
  );
  const [sendingIds, setSendingIds] = useState<string[]>([]);
  const storedIds = new Set(conversation.messages.map(({id}) => id));

  // After a lost response, the message arrives with a refetch instead.
  const deliveredId = unsentMessages.find(({id}) => storedIds.has(id))?.id;
  useEffect(() => {
    if (deliveredId) {
      dispatch(unsentMessageRemoved(deliveredId));
    }
  }, [dispatch, deliveredId]);

  async function attemptDelivery({id, message}: UnsentMessage): Promise<void> {
    setSendingIds(ids => [...ids, id]);
    try {
      await dispatch(deliverMessage(conversation, {messageId: id, message}));
      dispatch(unsentMessageRemoved(id));
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
    setSendingIds(ids => ids.filter(sendingId => sendingId !== id));
  }

  return {
    draftKey,
    messages: unsentMessages
      .filter(item => item.draftKey === draftKey && !storedIds.has(item.id))
      .map(item => ({...item, isSending: sendingIds.includes(item.id)})),
    sendMessage(text) {
      const message = {
        id: createUuid(),
        draftKey,
        message: text,
        createdAt: new Date().toISOString(),
      };
      dispatch(unsentMessageAdded(message));
      attemptDelivery(message);
    },
    retryMessage: attemptDelivery,
    discardMessage: messageId => dispatch(unsentMessageRemoved(messageId)),
  };
}

/** A buyer's conversation has this id before its enquiry exists, and keeps it. */
function getConversationId({
  side,
  subject,
  enquiry,
}: Conversation): string | undefined {
  return side === 'buyer'
    ? (subject.listing ?? subject.dealer)?.id
    : enquiry?.id;
}
