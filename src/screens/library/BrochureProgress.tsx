import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {IconName} from '../../components/Icon';
import {MediaPhoto} from '../../components/MediaPhoto';
import {MessageState} from '../../components/MessageState';
import {ProgressBar} from '../../components/ProgressBar';
import {useFormat} from '../../hooks/useFormat';
import {radii, spacing} from '../../theme/metrics';
import type {BrochureDownload} from './useBrochureDownload';

const STATUS_ICONS = {
  offline: 'cloud-off',
  cancelled: 'file-download-off',
  failed: 'error-outline',
  libraryFull: 'sd-card-alert',
} satisfies Record<string, IconName>;

interface BrochureProgressProps {
  model: Schemas['ModelDetail'];
  download: BrochureDownload;
}

/** A running download, or the reason why it has stopped. */
export function BrochureProgress({model, download}: BrochureProgressProps) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormat();
  const {status, receivedBytes, totalBytes, cancel, retry} = download;

  if (status !== 'downloading') {
    return (
      <MessageState
        icon={STATUS_ICONS[status]}
        title={t(`library.brochure.${status}.title`)}
        message={t(`library.brochure.${status}.message`)}
        action={
          status === 'offline'
            ? undefined
            : {label: t('common.retry'), onPress: retry}
        }
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MediaPhoto path={model.coverUrl} size="hero" borderRadius={radii.card} />
      <AppText role="heading" variant="section" style={styles.title}>
        {t('library.brochure.downloading')}
      </AppText>
      <ProgressBar
        progress={totalBytes ? receivedBytes / totalBytes : 0}
        label={t('library.brochure.downloading')}
      />
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {totalBytes
          ? t('library.usage', {
              used: formatFileSize(receivedBytes),
              limit: formatFileSize(totalBytes),
            })
          : t('library.brochure.savedHint')}
      </AppText>
      <Button
        label={t('common.cancel')}
        variant="outline"
        size="small"
        onPress={cancel}
        style={styles.cancelButton}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: 3 * spacing.lg,
  },
  title: {marginTop: spacing.sm, textAlign: 'center'},
  caption: {textAlign: 'center'},
  cancelButton: {alignSelf: 'center', marginTop: spacing.sm, minWidth: 120},
});
