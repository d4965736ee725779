import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

interface MessageBubbleProps {
  text: string;
  createdAt: string;
  isOwn: boolean;
  /** Shown in place of the time. */
  status?: string;
  /** Called by a long press, and by the screen reader's action. */
  onReport?: () => void;
}

export function MessageBubble({
  text,
  createdAt,
  isOwn,
  status,
  onReport,
}: MessageBubbleProps) {
  const {t} = useTranslation();
  const {formatClockTime} = useFormat();
  const footnote = status ?? formatClockTime(createdAt);
  const spokenText = isOwn ? t('enquiries.ownPreview', {message: text}) : text;

  return (
    <Pressable
      aria-label={`${spokenText}, ${footnote}`}
      accessibilityActions={
        onReport && [{name: 'longpress', label: t('reports.report')}]
      }
      onAccessibilityAction={onReport}
      onLongPress={onReport}
      style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <AppText color={isOwn ? 'textOnLight' : 'textPrimary'}>{text}</AppText>
      <AppText
        variant="caption"
        color={isOwn ? 'surfaceRaised' : 'textSecondary'}
        style={styles.footnote}>
        {footnote}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 8,
    borderRadius: radii.card,
  },
  own: {
    alignSelf: 'flex-end',
    borderTopRightRadius: radii.badge,
    backgroundColor: colors.accent,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
  footnote: {textAlign: 'right'},
});
