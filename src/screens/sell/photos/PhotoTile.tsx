import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Icon} from '../../../components/Icon';
import {Photo} from '../../../components/Photo';
import {ProgressBar} from '../../../components/ProgressBar';
import {RemovePhotoButton} from '../../../components/RemovePhotoButton';
import {Touchable} from '../../../components/Touchable';
import type {ListingPhoto} from '../../../domain/listingForm/ListingFormValues';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';
import {TILE_ASPECT_RATIO} from './tileAspectRatio';
import type {UploadState} from './usePhotoUploads';
import {usePhotoUri} from './usePhotoUri';

interface PhotoTileProps {
  photo: ListingPhoto;
  index: number;
  uploadState: UploadState | undefined;
  onOpen: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  index,
  uploadState,
  onOpen,
  onRetry,
  onRemove,
}: PhotoTileProps) {
  const {t} = useTranslation();
  const uri = usePhotoUri(photo, 'card');
  const position = index + 1;
  const isCover = index === 0;
  const hasFailed = uploadState?.status === 'failed';
  const openLabel = isCover
    ? t('sell.photos.coverLabel')
    : t('sell.photos.photoLabel', {position});

  return (
    <View>
      <Touchable
        aria-label={
          hasFailed ? t('sell.photos.retryLabel', {position}) : openLabel
        }
        onPress={hasFailed ? onRetry : onOpen}>
        <Photo
          uri={uri}
          aspectRatio={TILE_ASPECT_RATIO}
          borderRadius={radii.thumbnail}>
          {hasFailed && (
            <View style={[styles.overlay, styles.failure]}>
              <Icon name="refresh" size={22} color="danger" />
              <AppText
                variant="label"
                weight="semiBold"
                style={styles.retryLabel}>
                {t('common.retry')}
              </AppText>
            </View>
          )}
          {uploadState?.status === 'uploading' && (
            <View style={styles.overlay}>
              <ActivityIndicator color={colors.textPrimary} />
            </View>
          )}
          {isCover && !hasFailed && (
            <Badge label={t('sell.photos.cover')} style={styles.coverBadge} />
          )}
        </Photo>
      </Touchable>
      {uploadState?.status === 'uploading' && (
        <ProgressBar
          progress={uploadState.progress}
          label={t('sell.photos.uploadingLabel', {position})}
          style={styles.progress}
        />
      )}
      <RemovePhotoButton
        label={t('sell.photos.removeLabel', {position})}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  failure: {backgroundColor: colors.overlay},
  retryLabel: {paddingHorizontal: spacing.xs, textAlign: 'center'},
  coverBadge: {position: 'absolute', top: spacing.xs, left: spacing.xs},
  progress: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
    pointerEvents: 'none',
  },
});
