import {ModelDetailScreen} from '../../screens/research/ModelDetailScreen';
import {ModelGalleryScreen} from '../../screens/research/ModelGalleryScreen';
import type {StackRoute} from '../routeTypes';
import {HORIZONTAL_GESTURE_OPTIONS} from './horizontalGestureOptions';

export const researchRoutes: StackRoute[] = [
  {
    name: 'ModelDetail',
    getComponent: () => ModelDetailScreen,
    path: 'm/:modelId',
  },
  {
    name: 'ModelGallery',
    getComponent: () => ModelGalleryScreen,
    path: 'm/:modelId/photos',
    parse: {photoIndex: Number},
    options: {...HORIZONTAL_GESTURE_OPTIONS, animation: 'fade'},
  },
];
