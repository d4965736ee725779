import {accountDeletionPages} from './accountDeletionPages.js';
import {appLinkFiles} from './appLinkFiles.js';
import {getArticlePage} from './getArticlePage.js';
import {getListingPage} from './getListingPage.js';
import {getModelPage} from './getModelPage.js';
import {getPageFont} from './getPageFont.js';
import {legalPages} from './legalPages.js';

export const publicPageRoutes = [
  getListingPage,
  getModelPage,
  getArticlePage,
  getPageFont,
  ...legalPages,
  ...accountDeletionPages,
  ...appLinkFiles,
];
