import {createReview} from './createReview.js';
import {deleteReview} from './deleteReview.js';
import {listModelReviews} from './listModelReviews.js';
import {listOwnReviews} from './listOwnReviews.js';
import {updateReview} from './updateReview.js';

export const reviewRoutes = [
  listModelReviews,
  listOwnReviews,
  createReview,
  updateReview,
  deleteReview,
];
