import {original} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {mergeMessagePages} from '../domain/mergeMessagePages';
import type {ListFilters, Page, QueryParameters, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';

export type SubjectIds = QueryParameters<'lookUpEnquiry'>;

/** Provided by the inbox and the unread count, which any enquiry can change. */
const INBOX_TAG = {type: 'Enquiry', id: 'inbox'} as const;

export const enquiriesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUnreadCount: build.query<Schemas['UnreadCount'], void>({
      query: () => ({url: '/enquiries/unread-count'}),
      providesTags: ['Viewer', INBOX_TAG],
    }),
    listEnquiries: build.infiniteQuery<
      Page<Schemas['Enquiry']>,
      ListFilters<'listEnquiries'>,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({queryArg, pageParam}) => ({
        url: '/enquiries',
        params: {...queryArg, cursor: pageParam},
      }),
      providesTags: ['Viewer', INBOX_TAG],
    }),
    lookUpEnquiry: build.query<Schemas['EnquiryLookup'], SubjectIds>({
      query: params => ({url: '/enquiries/lookup', params}),
      providesTags: (_lookup, _error, {listingId}) => [
        'Viewer',
        ...createListingTags(listingId),
      ],
    }),
    /** Fetches the newest messages, and keeps the older ones that are loaded. */
    listMessages: build.query<Schemas['MessagePage'], string>({
      query: id => ({url: createEnquiryUrl(id, 'messages')}),
      merge: (draft, newest) => {
        const loaded = original(draft) ?? draft;
        return copyWithStructuralSharing(
          loaded,
          mergeMessagePages(loaded, newest),
        );
      },
      providesTags: (page, _error, id) => [
        'Viewer',
        {type: 'Enquiry', id},
        ...createListingTags(page?.enquiry.listingId),
      ],
    }),
    listOlderMessages: build.mutation<
      Schemas['MessagePage'],
      {enquiryId: string; cursor: string}
    >({
      query: ({enquiryId, cursor}) => ({
        url: createEnquiryUrl(enquiryId, 'messages'),
        params: {cursor},
      }),
    }),
    createEnquiry: build.mutation<Schemas['Enquiry'], Schemas['EnquiryInput']>({
      query: data => ({url: '/enquiries', method: 'POST', data}),
      invalidatesTags: enquiry =>
        enquiry ? createEnquiryTags(enquiry.id) : [],
    }),
    createMessage: build.mutation<
      Schemas['Message'],
      Schemas['MessageInput'] & {enquiryId: string}
    >({
      query: ({enquiryId, ...data}) => ({
        url: createEnquiryUrl(enquiryId, 'messages'),
        method: 'POST',
        data,
      }),
      invalidatesTags: (_message, _error, {enquiryId}) =>
        createEnquiryTags(enquiryId),
    }),
    markEnquiryRead: build.mutation<
      void,
      {enquiryId: string; sequence: number}
    >({
      query: ({enquiryId, sequence}) => ({
        url: createEnquiryUrl(enquiryId, 'mark-read'),
        method: 'POST',
        data: {sequence},
      }),
      invalidatesTags: [INBOX_TAG],
    }),
    setEnquiryBlock: build.mutation<
      void,
      {enquiryId: string; isBlocked: boolean}
    >({
      query: ({enquiryId, isBlocked}) => ({
        url: createEnquiryUrl(enquiryId, isBlocked ? 'block' : 'unblock'),
        method: 'POST',
      }),
      invalidatesTags: ['Enquiry'],
    }),
  }),
});

export function createEnquiryTags(
  enquiryId: string,
): Array<{type: 'Enquiry'; id: string}> {
  return [INBOX_TAG, {type: 'Enquiry', id: enquiryId}];
}

function createListingTags(
  listingId: string | null | undefined,
): Array<{type: 'Listing'; id: string}> {
  return listingId ? [{type: 'Listing', id: listingId}] : [];
}

function createEnquiryUrl(enquiryId: string, action: string): string {
  return `/enquiries/${encodeURIComponent(enquiryId)}/${action}`;
}
