import {ArticleDetail} from '../../features/articles/ArticleDetail';
import {ListingDetail} from '../../features/listings/detail/ListingDetail';
import {ModelDetail} from '../../features/models/ModelDetail';
import type {ResultKey} from './resultKeys';

export function ResultDetail({type, id}: ResultKey) {
  switch (type) {
    case 'model':
      return <ModelDetail modelId={id} />;
    case 'listing':
      return <ListingDetail listingId={id} />;
    case 'article':
      return <ArticleDetail articleId={id} />;
  }
}
