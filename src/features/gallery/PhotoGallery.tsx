import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {OfflineNotice} from '../../components/OfflineNotice';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Spinner} from '../../components/Spinner';
import {useIsOffline} from '../../hooks/useIsOffline';
import {usePendingAction} from '../../hooks/usePendingAction';
import {colors} from '../../theme/colors';
import {sizes, spacing} from '../../theme/metrics';
import type {Album} from './Album';
import {ThumbnailStrip} from './ThumbnailStrip';
import {useSharePhoto} from './useSharePhoto';
import {ZoomablePager} from './ZoomablePager';

interface PhotoGalleryProps {
  album: Album;
  initialIndex: number;
  onClose: () => void;
}

export function PhotoGallery({
  album: {title, photos},
  initialIndex,
  onClose,
}: PhotoGalleryProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const [requestedIndex, setIndex] = useState(initialIndex);
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const index = photos[requestedIndex] ? requestedIndex : 0;
  const photo = photos[index];
  const sharePhoto = useSharePhoto();
  const share = usePendingAction(() => photo && sharePhoto(photo, title));

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenHeader
        title={title}
        onBack={onClose}
        trailing={
          share.isPending ? (
            <Spinner style={styles.spinner} />
          ) : (
            <IconButton
              icon="share"
              label={t('gallery.share')}
              isDisabled={isOffline || !photo}
              onPress={share.runAction}
            />
          )
        }
      />
      <View style={styles.notice}>
        <OfflineNotice message={t('gallery.offline')} />
      </View>
      <View
        style={styles.viewport}
        onLayout={event => setViewport(event.nativeEvent.layout)}>
        {viewport && (
          <ZoomablePager
            photos={photos}
            index={index}
            onIndexChange={setIndex}
            width={viewport.width}
            height={viewport.height}
          />
        )}
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        aria-live="polite"
        style={styles.caption}>
        {[
          t('common.photoPosition', {
            position: index + 1,
            total: photos.length,
          }),
          photo?.credit && t('gallery.credit', {credit: photo.credit}),
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <ThumbnailStrip photos={photos} index={index} onIndexChange={setIndex} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.gallery},
  spinner: {width: sizes.touchTarget},
  notice: {paddingHorizontal: spacing.gutter},
  viewport: {flex: 1, overflow: 'hidden'},
  caption: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    textAlign: 'center',
  },
});
