import type {ListFilters, Page, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';

export const articlesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listArticles: build.infiniteQuery<
      Page<Schemas['ArticleSummary']>,
      ListFilters<'listArticles'>,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({queryArg, pageParam}) => ({
        url: '/articles',
        params: {...queryArg, cursor: pageParam},
        isPublic: true,
      }),
      // A live update refetches the list, which would discard the later pages.
      providesTags: result =>
        (result?.pages.length ?? 0) <= 1 ? ['Article'] : [],
    }),
    getArticle: build.query<Schemas['ArticleDetail'], string>({
      query: id => ({
        url: `/articles/${encodeURIComponent(id)}`,
        isPublic: true,
      }),
    }),
  }),
});
