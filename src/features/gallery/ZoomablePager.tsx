import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View, type ImageProps} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useImageFailure} from '../../hooks/useImageFailure';
import {useMediaUri} from '../../hooks/useMediaUri';
import type {AlbumPhoto} from './Album';
import {usePagerGestures} from './usePagerGestures';

interface ZoomablePagerProps {
  photos: readonly AlbumPhoto[];
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  height: number;
}

export function ZoomablePager({
  photos,
  index,
  onIndexChange,
  width,
  height,
}: ZoomablePagerProps) {
  const {t} = useTranslation();
  const getMediaUri = useMediaUri();
  const {gesture, pagerStyle, zoomStyle} = usePagerGestures({
    pageCount: photos.length,
    index,
    onIndexChange,
    width,
    height,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{width, height}}>
        <Animated.View style={[StyleSheet.absoluteFill, pagerStyle]}>
          {photos.map(
            ({url}, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <View
                  key={pageIndex}
                  aria-hidden={pageIndex !== index}
                  style={[
                    styles.page,
                    {left: pageIndex * width, width, height},
                  ]}>
                  <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
                    {/* The carousel's cached size shows until the full-size photo covers it. */}
                    <PageImage uri={getMediaUri(url, 'hero')} />
                    {pageIndex === index && (
                      <PageImage
                        uri={getMediaUri(url, 'full')}
                        accessible
                        aria-label={t('common.photoPosition', {
                          position: pageIndex + 1,
                          total: photos.length,
                        })}
                        resizeMethod="none"
                      />
                    )}
                  </Animated.View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function PageImage({uri, ...imageProps}: ImageProps & {uri: string}) {
  const {hasFailed, handleError} = useImageFailure(uri);
  return hasFailed ? null : (
    <Image
      {...imageProps}
      source={{uri}}
      resizeMode="contain"
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  page: {position: 'absolute', top: 0, overflow: 'hidden'},
});
