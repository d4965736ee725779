import type {ListingContent} from '../domain/listingForm/ListingFormValues';
import type {Page, Schemas} from './apiTypes';
import {baseApi, cursorPaging} from './baseApi';
import {LISTING_LIST_TAG} from './listingsApi';

type ListingDetail = Schemas['ListingDetail'];

export const ownListingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listOwnListings: build.infiniteQuery<
      Page<Schemas['OwnListing']>,
      undefined,
      string | null
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({pageParam}) => ({
        url: '/me/listings',
        params: {cursor: pageParam},
      }),
      providesTags: ['Viewer', 'MyListing'],
    }),
    createListing: build.mutation<
      ListingDetail,
      Schemas['CreateListingRequest']
    >({
      query: data => ({url: '/listings', method: 'POST', data}),
      invalidatesTags: ['MyListing'],
    }),
    updateListing: build.mutation<ListingDetail, ListingContent & {id: string}>(
      {
        query: ({id, ...data}) => ({
          url: getListingPath(id),
          method: 'PATCH',
          data,
        }),
        invalidatesTags: (_listing, _error, {id}) => listAffectedTags(id),
      },
    ),
    markListingSold: build.mutation<ListingDetail, string>({
      query: id => ({url: `${getListingPath(id)}/mark-sold`, method: 'POST'}),
      invalidatesTags: (_listing, _error, id) => listAffectedTags(id),
    }),
    renewListing: build.mutation<ListingDetail, string>({
      query: id => ({url: `${getListingPath(id)}/renew`, method: 'POST'}),
      invalidatesTags: (_listing, _error, id) => listAffectedTags(id),
    }),
    deleteListing: build.mutation<unknown, string>({
      query: id => ({url: getListingPath(id), method: 'DELETE'}),
      invalidatesTags: (_result, _error, id) => listAffectedTags(id),
    }),
  }),
});

function getListingPath(id: string): string {
  return `/listings/${encodeURIComponent(id)}`;
}

/** An enquiry shows its listing's status, and is deleted with it. */
function listAffectedTags(
  id: string,
): Parameters<typeof baseApi.util.invalidateTags>[0] {
  return ['MyListing', 'Enquiry', LISTING_LIST_TAG, {type: 'Listing', id}];
}
