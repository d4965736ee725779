import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatDate, formatDateTime} from '../../format';
import {createSelectFilter, searchFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';
import {ARTICLE_KIND_LABELS, ARTICLE_STATUS_LABELS} from './articleLabels';

const Column = ListColumn<Schemas['StaffArticle']>;

export function ArticleList() {
  return (
    <ListPage
      title="Articles"
      description="News, reviews and launches for the app’s News tab."
      emptyMessage="Write the first article. It stays a draft until you publish it."
      createLabel="New article"
      sort={{field: 'updatedAt', order: 'DESC'}}
      filters={[
        searchFilter,
        createSelectFilter('kind', 'Kind', ARTICLE_KIND_LABELS),
        createSelectFilter('status', 'Status', ARTICLE_STATUS_LABELS),
      ]}
      rowClick="edit">
      <Column
        source="title"
        width="52%"
        render={article => (
          <RecordSummary
            title={article.title}
            subtitle={`${ARTICLE_KIND_LABELS[article.kind]} · ${article.readingMinutes} min read`}
            photoUrl={article.heroUrl}
            to={article.id}
          />
        )}
      />
      <Column
        label="Status"
        render={article => <StatusChip status={article.status} />}
      />
      <Column
        source="publishedAt"
        label="Publication"
        render={({publishedAt}) =>
          publishedAt ? formatDateTime(publishedAt) : '–'
        }
      />
      <Column
        source="updatedAt"
        label="Updated"
        render={article => formatDate(article.updatedAt)}
      />
    </ListPage>
  );
}
