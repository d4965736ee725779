import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {Sheet} from '../../../components/Sheet';
import {Touchable} from '../../../components/Touchable';
import {LISTING_LIMITS} from '../../../domain/listingForm/parseListingForm';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/metrics';
import {TILE_ASPECT_RATIO} from './tileAspectRatio';
import type {PhotoSource} from './usePhotoSelection';

interface AddPhotoTileProps {
  photoCount: number;
  onSelectSource: (source: PhotoSource) => void;
}

export function AddPhotoTile({photoCount, onSelectSource}: AddPhotoTileProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFirst = photoCount === 0;

  function selectSource(source: PhotoSource): void {
    setIsSheetOpen(false);
    onSelectSource(source);
  }

  return (
    <>
      <Touchable
        aria-label={t('sell.photos.add')}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, isFirst ? styles.firstTile : styles.gridTile]}>
        <Icon name="add-a-photo" size={isFirst ? 36 : 26} color="accent" />
        <AppText
          variant={isFirst ? 'cardTitle' : 'caption'}
          color="accent"
          style={styles.label}>
          {isFirst
            ? t('sell.photos.add')
            : t('sell.photos.count', {
                photoCount,
                maxCount: LISTING_LIMITS.photoUrls.maxItems,
              })}
        </AppText>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('sell.photos.add')}>
        <View>
          <MenuRow
            icon="photo-camera"
            label={t('sell.photos.camera.action')}
            onPress={() => selectSource('camera')}
          />
          <MenuRow
            icon="photo-library"
            label={t('sell.photos.gallery.action')}
            onPress={() => selectSource('gallery')}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.thumbnail,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  firstTile: {minHeight: 120, backgroundColor: colors.surface},
  gridTile: {aspectRatio: TILE_ASPECT_RATIO},
  label: {textAlign: 'center'},
});
