import {FeedbackScreen} from '../../screens/more/FeedbackScreen';
import {SearchScreen} from '../../screens/search/SearchScreen';
import type {StackRoute} from '../routeTypes';

export const searchRoutes: StackRoute[] = [
  {
    name: 'Search',
    getComponent: () => SearchScreen,
    path: 'search',
    options: {animation: 'fade'},
  },
  {name: 'Feedback', getComponent: () => FeedbackScreen, path: 'feedback'},
];
