import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {articlesApi} from '../../api/articlesApi';
import type {WebViewSource} from '../../device/WebViewProps';
import type {QueryState} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useMediaUri} from '../../hooks/useMediaUri';
import {useServices} from '../../hooks/useServices';
import {selectLibraryEntry} from '../../store/librarySlice';
import {useAppSelector} from '../../store/storeHooks';
import {getEntryFilePath} from '../library/libraryPaths';
import {renderArticlePage} from './renderArticlePage';
import {useFontFaceRules} from './useFontFaceRules';

interface ArticlePage {
  title: string;
  shareUrl: string;
  /** Undefined until the fonts are read, so that the page loads only once. */
  source: WebViewSource | undefined;
}

/** Prefers the saved copy, unless the server has a corrected version. */
export function useArticlePage(articleId: string): QueryState<ArticlePage> {
  const {t} = useTranslation();
  const {apiBaseUrl, device} = useServices();
  const getMediaUri = useMediaUri();
  const isOffline = useIsOffline();
  const query = useCachedQuery(articlesApi.endpoints.getArticle, articleId);
  const entry = useAppSelector(state => selectLibraryEntry(state, articleId));
  const fontFaceRules = useFontFaceRules();
  const [openedAt] = useState(Date.now);
  const article = query.data;

  const livePage = useMemo(
    () =>
      article && {
        title: article.title,
        shareUrl: article.shareUrl,
        source:
          fontFaceRules === undefined
            ? undefined
            : {
                html: renderArticlePage(article, {
                  t,
                  fontFaceRules,
                  getThumbnailSource: url => getMediaUri(url, 'card'),
                }),
                baseUrl: `${apiBaseUrl}/`,
              },
      },
    [article, t, fontFaceRules, getMediaUri, apiBaseUrl],
  );

  const isOutdated =
    entry && article && !isOffline && article.updatedAt > entry.revision;
  // Switching to a copy saved during this visit would lose the reading position.
  const isSavedDuringVisit = entry && article && entry.savedAt > openedAt;
  if (!entry || isOutdated || isSavedDuringVisit) {
    return {...query, data: livePage};
  }
  const {fileSystem} = device;
  const fileUri = fileSystem.getFileUri(
    getEntryFilePath(fileSystem, entry, 'page'),
  );
  return {
    ...query,
    data: {title: entry.title, shareUrl: entry.shareUrl, source: {fileUri}},
    error: undefined,
    fetchedAt: entry.savedAt,
  };
}
