import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {AlbumPhoto} from './Album';
import {PagePhoto} from './PagePhoto';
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
                    <PagePhoto
                      url={url}
                      label={t('common.photoPosition', {
                        position: pageIndex + 1,
                        total: photos.length,
                      })}
                      isCurrent={pageIndex === index}
                    />
                  </Animated.View>
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: {position: 'absolute', top: 0, overflow: 'hidden'},
});
