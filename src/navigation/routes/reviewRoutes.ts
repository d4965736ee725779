import {ModelReviewsScreen} from '../../screens/reviews/ModelReviewsScreen';
import {MyReviewsScreen} from '../../screens/reviews/MyReviewsScreen';
import {WriteReviewScreen} from '../../screens/reviews/WriteReviewScreen';
import type {StackRoute} from '../routeTypes';

export const reviewRoutes: StackRoute[] = [
  {
    name: 'ModelReviews',
    getComponent: () => ModelReviewsScreen,
    path: 'm/:modelId/reviews',
  },
  {
    name: 'WriteReview',
    getComponent: () => WriteReviewScreen,
    path: 'm/:modelId/write-review',
  },
  {name: 'MyReviews', getComponent: () => MyReviewsScreen, path: 'my-reviews'},
];
