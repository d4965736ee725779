import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {
  clamp,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useContainerWidth} from '../hooks/useContainerWidth';
import {colors} from '../theme/colors';
import {PHOTO_ASPECT_RATIO, spacing} from '../theme/metrics';
import {Badge} from './Badge';
import {Photo} from './Photo';
import {Touchable} from './Touchable';

interface PhotoCarouselProps {
  /** Absolute URIs. */
  uris: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  onPhotoPress: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCarousel({
  uris,
  index,
  onIndexChange,
  onPhotoPress,
  style,
}: PhotoCarouselProps) {
  const {t} = useTranslation();
  const {width, onLayout} = useContainerWidth();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const visibleIndex = useSharedValue(index);
  const reportedIndexRef = useRef(index);
  const photoCount = uris.length;

  function reportIndex(pageIndex: number): void {
    reportedIndexRef.current = pageIndex;
    onIndexChange(pageIndex);
  }

  const handleScroll = useAnimatedScrollHandler(({contentOffset}) => {
    const pageIndex = clamp(
      Math.round(contentOffset.x / width),
      0,
      photoCount - 1,
    );
    if (width > 0 && pageIndex !== visibleIndex.get()) {
      visibleIndex.set(pageIndex);
      scheduleOnRN(reportIndex, pageIndex);
    }
  });

  // An index that came from a swipe must not interrupt that swipe.
  useEffect(() => {
    if (index !== reportedIndexRef.current) {
      reportedIndexRef.current = index;
      visibleIndex.set(index);
      scrollViewRef.current?.scrollTo({x: index * width, animated: false});
    }
  }, [index, width, scrollViewRef, visibleIndex]);

  if (photoCount === 0) {
    return <Photo uri={null} style={style} />;
  }

  return (
    <View onLayout={onLayout} style={[styles.carousel, style]}>
      <Animated.ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({x: index * width, animated: false})
        }>
        {uris.map((uri, pageIndex) => (
          <Touchable
            key={`${pageIndex}:${uri}`}
            aria-label={t('common.photoPosition', {
              position: pageIndex + 1,
              total: photoCount,
            })}
            onPress={() => onPhotoPress(pageIndex)}
            style={{width}}>
            {/* Only adjacent pages load, to save mobile data. */}
            <Photo uri={Math.abs(pageIndex - index) <= 1 ? uri : null} />
          </Touchable>
        ))}
      </Animated.ScrollView>
      <Badge
        tone="overlay"
        icon="photo-library"
        label={`${index + 1}/${photoCount}`}
        style={styles.counter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.sm,
    pointerEvents: 'none',
  },
});
