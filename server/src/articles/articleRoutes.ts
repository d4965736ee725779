import {getArticle} from './getArticle.js';
import {listArticles} from './listArticles.js';

export const articleRoutes = [listArticles, getArticle];
