import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {spacing} from '../../theme/metrics';

/** Says that the cards show the prices at the time of saving. */
export function RefreshFailureNotice({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <AppText
        role="alert"
        variant="caption"
        color="textSecondary"
        style={styles.text}>
        {t('shortlist.refreshFailed')}
      </AppText>
      <IconButton
        icon="refresh"
        color="accent"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
