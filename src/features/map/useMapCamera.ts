import {useCallback, useState} from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {getScreenOffset, type Camera} from '../../domain/map/camera';

/** The base map is drawn this many dp past each edge, so short pans need no redraw. */
export const OVERDRAW = 140;

/** During a gesture, the base map is redrawn once it is scaled by this factor. */
const MAX_GESTURE_SCALE = 1.6;
/** A move longer than this many dp would cross undrawn map, so it is not animated. */
const MAX_ANIMATED_DISTANCE = 600;
const MOVE_TIMING = {duration: 350, easing: Easing.out(Easing.cubic)};

export interface MapCamera {
  /** Changes on the UI thread on every frame of a gesture or animation. */
  liveCamera: SharedValue<Camera>;
  /** The camera to draw for. It follows `liveCamera` only when a redraw is due. */
  drawnCamera: Camera;
  /** Worklet. Redraws if the last gesture left the drawing scaled or off-centre. */
  settleCamera(): void;
  /** Worklet. */
  animateCamera(target: Camera): void;
  /** Runs `animateCamera` from the React Native thread. */
  moveCamera(target: Camera): void;
  redraw(): void;
}

export function useMapCamera(getInitialCamera: () => Camera): MapCamera {
  const [drawnCamera, setDrawnCamera] = useState(getInitialCamera);
  const liveCamera = useSharedValue(drawnCamera);
  const requestedCamera = useSharedValue(drawnCamera);
  const isMoving = useSharedValue(false);

  const drawIfBeyond = useCallback(
    (camera: Camera, maxOffset: number, maxScale: number) => {
      'worklet';
      const offset = getScreenOffset(camera, requestedCamera.get());
      const scale = requestedCamera.get().resolution / camera.resolution;
      if (
        Math.max(Math.abs(offset.x), Math.abs(offset.y)) > maxOffset ||
        Math.max(scale, 1 / scale) > maxScale
      ) {
        requestedCamera.set({...camera});
        scheduleOnRN(setDrawnCamera, {...camera});
      }
    },
    [requestedCamera],
  );

  useAnimatedReaction(
    () => liveCamera.get(),
    camera => {
      if (!isMoving.get()) {
        drawIfBeyond(camera, OVERDRAW * 0.85, MAX_GESTURE_SCALE);
      }
    },
  );

  const settleCamera = useCallback(() => {
    'worklet';
    drawIfBeyond(liveCamera.get(), OVERDRAW / 2, 1.001);
  }, [drawIfBeyond, liveCamera]);

  const animateCamera = useCallback(
    (target: Camera) => {
      'worklet';
      cancelAnimation(liveCamera);
      const start = liveCamera.get();
      const distance =
        Math.hypot(target.x - start.x, target.y - start.y) /
        Math.max(start.resolution, target.resolution);
      // The wider of the two views covers the whole move, so draw that one.
      if (target.resolution > start.resolution) {
        drawIfBeyond(target, 0, 1);
      }
      if (distance > MAX_ANIMATED_DISTANCE) {
        liveCamera.set(target);
        settleCamera();
        return;
      }
      isMoving.set(target.resolution !== start.resolution);
      liveCamera.set(
        withTiming({...target}, MOVE_TIMING, () => {
          isMoving.set(false);
          settleCamera();
        }),
      );
    },
    [drawIfBeyond, isMoving, liveCamera, settleCamera],
  );

  const moveCamera = useCallback(
    (target: Camera) => scheduleOnUI(animateCamera, target),
    [animateCamera],
  );

  return {
    liveCamera,
    drawnCamera,
    animateCamera,
    settleCamera,
    moveCamera,
    redraw: () => setDrawnCamera(camera => ({...camera})),
  };
}
