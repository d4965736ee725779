import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import {panCamera, scaleCamera} from '../../domain/map/camera';
import type {Size} from '../../domain/map/projection';
import type {MapCamera} from './useMapCamera';

/** A fling travels as far as its release velocity would in this time. */
const FLING_SECONDS = 0.12;
const MAX_FLING_DISTANCE = 400;
const MAX_TAP_DISTANCE = 12;

/** Pan with inertia, pinch and double-tap. Every callback runs on the UI thread. */
export function useMapGestures(
  {liveCamera, animateCamera, settleCamera}: MapCamera,
  {width, height}: Size,
): ComposedGesture {
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      liveCamera.set(panCamera(liveCamera.get(), {x: changeX, y: changeY}));
    },
    onDeactivate: ({velocityX, velocityY}) => {
      'worklet';
      const seconds = Math.min(
        FLING_SECONDS,
        MAX_FLING_DISTANCE / Math.hypot(velocityX, velocityY),
      );
      animateCamera(
        panCamera(liveCamera.get(), {
          x: velocityX * seconds,
          y: velocityY * seconds,
        }),
      );
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      liveCamera.set(
        scaleCamera(liveCamera.get(), scaleChange, {
          x: focalX - width / 2,
          y: focalY - height / 2,
        }),
      );
    },
    onDeactivate: settleCamera,
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      animateCamera(
        scaleCamera(liveCamera.get(), 2, {x: x - width / 2, y: y - height / 2}),
      );
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
