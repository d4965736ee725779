import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {TextLink} from '../../components/TextLink';
import {spacing} from '../../theme/metrics';
import {MessageBubble} from './MessageBubble';
import type {Outbox} from './useOutbox';

interface UnsentMessageBubbleProps {
  message: Outbox['messages'][number];
  onRetry: () => void;
  onDiscard: () => void;
}

export function UnsentMessageBubble({
  message: {message, createdAt, isSending},
  onRetry,
  onDiscard,
}: UnsentMessageBubbleProps) {
  const {t} = useTranslation();
  return (
    <View>
      <MessageBubble
        text={message}
        createdAt={createdAt}
        isOwn
        status={isSending ? t('enquiries.sending') : undefined}
      />
      {!isSending && (
        <View style={styles.failure}>
          <View accessible role="alert" style={styles.status}>
            <Icon name="error-outline" size={16} color="danger" />
            <AppText variant="label" color="danger">
              {t('enquiries.notSent')}
            </AppText>
          </View>
          <TextLink
            label={t('enquiries.discard')}
            variant="label"
            color="textSecondary"
            onPress={onDiscard}
          />
          <TextLink
            label={t('common.retry')}
            variant="label"
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
