import {Dimensions} from 'react-native';

/** Sets the size that the window and each `onLayout` report. Call it before rendering. */
export function setWindowSize(width: number, height: number): void {
  const metrics = {width, height, scale: 2, fontScale: 1};
  Dimensions.set({window: metrics, screen: metrics});
}
