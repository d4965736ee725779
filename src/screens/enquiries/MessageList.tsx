import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {countCalendarDays} from '../../domain/indiaCalendar';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {FraudWarning} from './FraudWarning';
import {MessageBubble} from './MessageBubble';
import {NewConversationHint} from './NewConversationHint';
import {OlderMessagesButton} from './OlderMessagesButton';
import {RemovedMessage} from './RemovedMessage';
import {UnsentMessageBubble} from './UnsentMessageBubble';
import type {Conversation} from './useConversation';
import type {Outbox} from './useOutbox';

interface MessageListProps {
  conversation: Conversation;
  outbox: Outbox;
  onReport: (messageId: string) => void;
  /** Omit it once the other party is blocked. */
  onBlock?: () => void;
}

type Row = Conversation['messages'][number] | Outbox['messages'][number];

export function MessageList({
  conversation,
  outbox,
  onReport,
  onBlock,
}: MessageListProps) {
  const {formatRelativeDay} = useFormat();
  const {enquiry, subject, side, messages, nextCursor} = conversation;
  const listRef = useRef<FlatList<Row>>(null);
  const rows: Row[] = [...[...outbox.messages].reverse(), ...messages];

  const newestUnsentId = outbox.messages[outbox.messages.length - 1]?.id;
  useEffect(() => {
    if (newestUnsentId) {
      listRef.current?.scrollToOffset({offset: 0});
    }
  }, [newestUnsentId]);

  function renderMessage(row: Row) {
    if ('isSending' in row) {
      return (
        <UnsentMessageBubble
          message={row}
          onRetry={() => outbox.retryMessage(row)}
          onDiscard={() => outbox.discardMessage(row.id)}
        />
      );
    }
    const isOwn = row.senderSide === side;
    if (row.isRemoved) {
      return <RemovedMessage isOwn={isOwn} />;
    }
    return (
      <>
        <MessageBubble
          text={row.message}
          createdAt={row.createdAt}
          isOwn={isOwn}
          onReport={isOwn ? undefined : () => onReport(row.id)}
        />
        {row.fraudSignal && (
          <FraudWarning
            signal={row.fraudSignal}
            readerSide={side}
            onReport={() => onReport(row.id)}
            onBlock={onBlock}
          />
        )}
      </>
    );
  }

  if (rows.length === 0) {
    return <NewConversationHint isDealer={subject.dealer !== null} />;
  }
  return (
    // Inverted, so that the newest message stays in view when the keyboard opens.
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({item, index}) => (
        <View style={styles.row}>
          {isFirstOfDay(item, rows[index + 1]) && (
            <AppText variant="caption" color="textSecondary" style={styles.day}>
              {formatRelativeDay(item.createdAt)}
            </AppText>
          )}
          {renderMessage(item)}
        </View>
      )}
      ListFooterComponent={
        enquiry && nextCursor ? (
          <OlderMessagesButton enquiryId={enquiry.id} cursor={nextCursor} />
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function isFirstOfDay(row: Row, olderRow: Row | undefined): boolean {
  return !olderRow || countCalendarDays(olderRow.createdAt, row.createdAt) > 0;
}

const styles = StyleSheet.create({
  list: {flex: 1},
  // The list is inverted, so its end is the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  row: {gap: spacing.sm, paddingVertical: spacing.xs},
  day: {textAlign: 'center'},
});
