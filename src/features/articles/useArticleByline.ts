import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {useFormat} from '../../hooks/useFormat';

/** Returns text such as "Yesterday · 4 min read". */
export function useArticleByline(article: Schemas['ArticleSummary']): string {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormat();
  return t('news.byline', {
    time: formatRelativeTime(article.publishedAt),
    minutes: article.readingMinutes,
  });
}
