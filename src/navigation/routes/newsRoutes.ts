import {ArticleScreen} from '../../screens/news/ArticleScreen';
import type {StackRoute} from '../routeTypes';

export const newsRoutes: StackRoute[] = [
  {name: 'Article', getComponent: () => ArticleScreen, path: 'a/:articleId'},
];
