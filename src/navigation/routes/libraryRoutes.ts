import {BrochureScreen} from '../../screens/library/BrochureScreen';
import {OfflineLibraryScreen} from '../../screens/library/OfflineLibraryScreen';
import type {StackRoute} from '../routeTypes';

export const libraryRoutes: StackRoute[] = [
  {
    name: 'OfflineLibrary',
    getComponent: () => OfflineLibraryScreen,
    path: 'library',
  },
  {
    name: 'Brochure',
    getComponent: () => BrochureScreen,
    path: 'm/:modelId/brochure',
  },
];
