import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {limits} from '../../api/generated/limits';
import {AppText} from '../../components/AppText';
import {AppTextInput} from '../../components/AppTextInput';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {IconButton} from '../../components/IconButton';
import {OfflineNotice} from '../../components/OfflineNotice';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsRestored} from '../../hooks/useIsRestored';
import {draftTextChanged} from '../../store/messageDraftsSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';

interface MessageComposerProps {
  draftKey: string;
  suggestions: string[];
  onSend: (text: string) => void;
}

const MAX_LENGTH = limits.MessageInput.message.maxLength;
const COUNTER_MIN_LENGTH = MAX_LENGTH - 100;

export function MessageComposer({
  draftKey,
  suggestions,
  onSend,
}: MessageComposerProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const isRestored = useIsRestored('messageDrafts');
  const text = useAppSelector(
    state => state.messageDrafts.texts[draftKey] ?? '',
  );
  const canSend = isRestored && !isOffline;

  function setText(nextText: string): void {
    dispatch(draftTextChanged({draftKey, text: nextText}));
  }

  function sendText(): void {
    onSend(text.trim());
    setText('');
  }

  return (
    <View style={styles.composer}>
      <OfflineNotice message={t('enquiries.offline')} />
      {canSend && !text && suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => onSend(suggestion)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <AppTextInput
            aria-label={t('enquiries.message')}
            placeholder={t('enquiries.message')}
            value={text}
            onChangeText={setText}
            editable={isRestored}
            maxLength={MAX_LENGTH}
            multiline
            style={styles.input}
          />
          {text.length >= COUNTER_MIN_LENGTH && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.counter}>
              {text.length}/{MAX_LENGTH}
            </AppText>
          )}
        </View>
        <IconButton
          icon="send"
          label={t('enquiries.send')}
          variant="accent"
          isDisabled={!canSend || !text.trim()}
          onPress={sendText}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  field: {
    flex: 1,
    borderRadius: sizes.input / 2,
    backgroundColor: colors.surfaceRaised,
  },
  input: {
    minHeight: sizes.input,
    maxHeight: 130,
    paddingHorizontal: spacing.md,
    paddingTop: 14,
    paddingBottom: 13,
  },
  counter: {
    paddingRight: spacing.gutter,
    paddingBottom: spacing.xs,
    textAlign: 'right',
  },
  sendButton: {width: sizes.input, height: sizes.input},
});
