import {useTranslation} from 'react-i18next';
import type {Conversation} from './useConversation';

const BUYER_KEYS = ['available', 'finalPrice', 'accidents', 'viewing'] as const;
const DEALER_KEYS = ['offers', 'waitingPeriod', 'exchange'] as const;
const SELLER_KEYS = ['stillAvailable', 'askViewingTime', 'askOffer'] as const;

type SuggestionKeys = ReadonlyArray<
  (typeof BUYER_KEYS | typeof DEALER_KEYS | typeof SELLER_KEYS)[number]
>;

/** Ready-made messages that suit the conversation and that the user has not sent yet. */
export function useSuggestions(
  conversation: Conversation,
  unsentMessages: Array<{message: string}>,
): string[] {
  const {t} = useTranslation();
  const usedTexts = [...conversation.messages, ...unsentMessages].map(
    ({message}) => message,
  );
  return getSuggestionKeys(conversation)
    .map(key => t(`enquiries.suggestion.${key}`))
    .filter(text => !usedTexts.includes(text));
}

function getSuggestionKeys({
  subject,
  side,
  messages,
}: Conversation): SuggestionKeys {
  if (subject.dealer) {
    return side === 'buyer' ? DEALER_KEYS : [];
  }
  if (subject.listing?.status !== 'live') {
    return [];
  }
  const keys: SuggestionKeys = side === 'buyer' ? BUYER_KEYS : SELLER_KEYS;
  // The first suggestion only suits a first message.
  const hasWritten = messages.some(({senderSide}) => senderSide === side);
  return hasWritten ? keys.slice(1) : keys;
}
