import {articles} from '../fixtures/articles';
import {brands, models, variants} from '../fixtures/catalogue';
import {liveListings} from '../fixtures/listings';
import {quote} from '../fixtures/quote';
import {ownReview, reviews} from '../fixtures/reviews';
import type {OperationHandlers} from '../OperationHandlers';
import {selectById, selectPage} from './selectFixtures';

export const contentHandlers: OperationHandlers = {
  getHome: () => ({
    featuredArticles: articles.slice(0, 2),
    latestArticles: articles.slice(2),
    trendingModels: selectPage(models, {status: 'launched'}).items,
    upcomingModels: selectPage(models, {status: 'upcoming'}).items,
  }),
  searchContent: () => ({
    models: models.slice(0, 3),
    listings: liveListings.slice(0, 2),
    articles: articles.slice(0, 2),
  }),
  listBrands: ({query}) => selectPage(brands, query),
  listModels: ({query}) => selectPage(models, {status: 'launched', ...query}),
  getModel: ({id}) => selectById(models, id),
  listVariants: ({query}) => selectPage(variants, query),
  getQuote: () => quote,
  listArticles: ({query}) => selectPage(articles, query),
  getArticle: ({id}) => selectById(articles, id),
  listModelReviews: () => selectPage(reviews),
  listOwnReviews: ({query}) => selectPage([ownReview], query),
  createReview: ({body}) => ({...ownReview, ...body}),
  updateReview: ({body}) => ({...ownReview, ...body}),
  deleteReview: () => {},
};
