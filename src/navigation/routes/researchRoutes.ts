import {ModelDetailScreen} from '../../screens/research/ModelDetailScreen';
import {ModelGalleryScreen} from '../../screens/research/ModelGalleryScreen';
import type {StackRoute} from '../routeTypes';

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
    options: {animation: 'fade'},
  },
];
