import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** A fling counts as this many seconds of further dragging. */
const FLING_SECONDS = 0.2;

interface PagerOptions {
  pageCount: number;
  index: number;
  onIndexChange: (index: number) => void;
  width: number;
  height: number;
}

/** A drag turns the page at scale 1 and pans the photo above it. All of it runs on the UI thread. */
export function usePagerGestures({
  pageCount,
  index,
  onIndexChange,
  width,
  height,
}: PagerOptions) {
  const pageOffset = useSharedValue(-index * width);
  const zoom = useSharedValue({scale: 1, x: 0, y: 0});

  useEffect(() => {
    zoom.set({scale: 1, x: 0, y: 0});
    pageOffset.set(withTiming(-index * width));
  }, [index, width, pageOffset, zoom]);

  function clampZoom(scale: number, x: number, y: number) {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
  }

  /** Keeps the part of the photo at the focal point where it is. */
  function zoomAround(requestedScale: number, focalX: number, focalY: number) {
    'worklet';
    const {scale, x, y} = zoom.get();
    const nextScale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = nextScale / scale;
    return clampZoom(
      nextScale,
      x * ratio + (focalX - width / 2) * (1 - ratio),
      y * ratio + (focalY - height / 2) * (1 - ratio),
    );
  }

  const pinch = Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
    zoom.set(zoomAround(zoom.get().scale * scaleChange, focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({x, y}) => {
      zoom.set(
        withTiming(
          zoomAround(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y),
        ),
      );
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY, numberOfPointers}) => {
      const {scale, x, y} = zoom.get();
      if (scale > 1) {
        zoom.set(clampZoom(scale, x + changeX, y + changeY));
      } else if (numberOfPointers === 1) {
        pageOffset.set(
          clamp(pageOffset.get() + changeX, -(pageCount - 1) * width, 0),
        );
      }
    })
    .onEnd(({velocityX}) => {
      const restingPage = Math.round(
        -(pageOffset.get() + velocityX * FLING_SECONDS) / width,
      );
      const nextIndex =
        zoom.get().scale > 1
          ? index
          : clamp(
              restingPage,
              Math.max(index - 1, 0),
              Math.min(index + 1, pageCount - 1),
            );
      pageOffset.set(withTiming(-nextIndex * width));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const pagerStyle = useAnimatedStyle(() => ({
    transform: [{translateX: pageOffset.get()}],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    pagerStyle,
    zoomStyle,
  };
}
