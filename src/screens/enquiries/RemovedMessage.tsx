import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

/** Replaces the bubble of a message that a moderator has removed. */
export function RemovedMessage({isOwn}: {isOwn: boolean}) {
  const {t} = useTranslation();
  return (
    <View accessible style={[styles.bubble, isOwn && styles.own]}>
      <Icon name="block" size={16} color="textSecondary" />
      <AppText color="textSecondary" style={styles.text}>
        {t('enquiries.removedMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '80%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.surfaceRaised,
  },
  own: {alignSelf: 'flex-end'},
  text: {flexShrink: 1},
});
