import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ProgressBar} from '../../components/ProgressBar';
import {TextLink} from '../../components/TextLink';
import {useFormat} from '../../hooks/useFormat';
import {MAX_LIBRARY_BYTES, selectLibraryBytes} from '../../store/librarySlice';
import {useAppSelector} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';

const NEARLY_FULL_SHARE = 0.9;

/** Keeps the bar visible while the library holds very little. */
const MIN_VISIBLE_SHARE = 0.02;

interface LibraryUsageProps {
  itemCount: number;
  onDeleteAll: () => void;
}

export function LibraryUsage({itemCount, onDeleteAll}: LibraryUsageProps) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormat();
  const usedBytes = useAppSelector(selectLibraryBytes);
  const usedShare = usedBytes / MAX_LIBRARY_BYTES;

  return (
    <Card>
      <AppText variant="cardTitle">
        {t('library.usage', {
          used: formatFileSize(usedBytes),
          limit: formatFileSize(MAX_LIBRARY_BYTES),
        })}
      </AppText>
      <ProgressBar
        progress={Math.max(usedShare, MIN_VISIBLE_SHARE)}
        label={t('library.usageLabel')}
        color={usedShare < NEARLY_FULL_SHARE ? 'accent' : 'danger'}
        style={styles.bar}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.count}>
          {t('library.itemCount', {count: itemCount})}
        </AppText>
        <TextLink
          label={t('library.deleteAll')}
          color="danger"
          onPress={onDeleteAll}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {marginTop: spacing.sm},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  count: {flex: 1},
});
