import type {Schemas} from '../../api/apiTypes';

export const ARTICLE_KIND_LABELS: Record<Schemas['ArticleKind'], string> = {
  news: 'News',
  review: 'Review',
  launch: 'Launch',
};

export const ARTICLE_STATUS_LABELS: Record<Schemas['ArticleStatus'], string> = {
  draft: 'Draft',
  scheduled: 'Scheduled',
  published: 'Published',
};
