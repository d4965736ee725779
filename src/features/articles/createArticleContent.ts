import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/apiTypes';
import type {useMediaUri} from '../../hooks/useMediaUri';
import {ENTRY_FILE_NAMES} from '../library/libraryPaths';
import type {LibraryContent} from '../library/saveLibraryItem';
import {renderArticlePage} from './renderArticlePage';

/** Lists the page and every image that it shows, under the paths that it uses. */
export function createArticleContent(
  article: Schemas['ArticleDetail'],
  t: TFunction,
  fontFaceRules: string,
  getMediaUri: ReturnType<typeof useMediaUri>,
): LibraryContent {
  const {id, title, shareUrl, updatedAt, heroUrl} = article;
  const imageUrls = new Set([heroUrl, ...article.imageUrls]);
  const coverUrls = new Set(
    article.relatedModels.flatMap(model => model.coverUrl ?? []),
  );
  return {
    item: {type: 'article', id, title, shareUrl, revision: updatedAt},
    files: [
      {
        path: ENTRY_FILE_NAMES.page,
        text: renderArticlePage(article, {
          t,
          fontFaceRules,
          getThumbnailSource: getCoverPath,
        }),
      },
      {path: ENTRY_FILE_NAMES.thumbnail, url: getMediaUri(heroUrl, 'card')},
      ...[...imageUrls].map(url => ({
        path: url.slice(1),
        url: getMediaUri(url, 'full'),
      })),
      ...[...coverUrls].map(url => ({
        path: getCoverPath(url),
        url: getMediaUri(url, 'card'),
      })),
    ],
  };
}

function getCoverPath(coverUrl: string): string {
  return coverUrl.slice(1).replace(/\.jpg$/, '.webp');
}
