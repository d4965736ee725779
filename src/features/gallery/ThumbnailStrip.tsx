import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MediaPhoto} from '../../components/MediaPhoto';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import type {AlbumPhoto} from './Album';

const THUMBNAIL_WIDTH = 80;

interface ThumbnailStripProps {
  photos: readonly AlbumPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function ThumbnailStrip({
  photos,
  index,
  onIndexChange,
}: ThumbnailStripProps) {
  const {t} = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, index - 1.5) * (THUMBNAIL_WIDTH + spacing.xs),
    });
  }, [index]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {photos.map((photo, photoIndex) => (
        <Touchable
          key={`${photoIndex}:${photo.url}`}
          aria-label={t('gallery.showPhoto', {position: photoIndex + 1})}
          aria-selected={photoIndex === index}
          onPress={() => onIndexChange(photoIndex)}
          style={[
            styles.thumbnail,
            photoIndex === index && styles.selectedThumbnail,
          ]}>
          <MediaPhoto path={photo.url} borderRadius={radii.thumbnail - 2} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    borderWidth: 2,
    borderRadius: radii.thumbnail,
    borderColor: colors.gallery,
  },
  selectedThumbnail: {borderColor: colors.accent},
});
