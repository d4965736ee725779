import type {Schemas} from '../../api/apiTypes';
import {baseApi} from '../../api/baseApi';
import {createEnquiryTags} from '../../api/enquiriesApi';
import {LISTING_LIST_TAG} from '../../api/listingsApi';
import type {AppThunk} from '../../store/createAppStore';

type Tags = Parameters<typeof baseApi.util.invalidateTags>[0];

type TaggedQuery = ReturnType<typeof baseApi.util.selectInvalidatedBy>[number];

/** The type of `baseApi` lacks the endpoints that the resource files inject. */
type InjectedEndpoints = Record<
  string,
  {initiate(argument: unknown, options: object): AppThunk<Promise<unknown>>}
>;

/**
 * Refetches the queries that `event` concerns. Unlike `invalidateTags`, it skips a list
 * with several pages loaded, whose refetch would cost one request for each page.
 */
export function refetchChangedQueries(
  event: Schemas['LiveEvent'],
): AppThunk<void> {
  return (dispatch, getState) => {
    baseApi.util
      .selectInvalidatedBy(getState(), getChangedTags(event))
      .forEach(query => dispatch(refetchQuery(query)));
  };
}

function getChangedTags(event: Schemas['LiveEvent']): Tags {
  switch (event.type) {
    case 'listing':
      return [{type: 'Listing', id: event.id}, LISTING_LIST_TAG, 'MyListing'];
    case 'enquiry':
      // My Listings shows each listing's number of enquiries.
      return [...createEnquiryTags(event.id), 'MyListing'];
    case 'booking':
      return ['Booking'];
    case 'article':
      return ['Article'];
    case 'resync':
      return ['Listing', 'MyListing', 'Enquiry', 'Booking', 'Article'];
    default:
      // A newer server can send a type that this release does not know.
      return [];
  }
}

function refetchQuery({
  endpointName,
  originalArgs,
  queryCacheKey,
}: TaggedQuery): AppThunk {
  return async (dispatch, getState) => {
    const endpoint = (baseApi.endpoints as InjectedEndpoints)[endpointName];
    const selectEntry = () => getState().api.queries[queryCacheKey];
    const requestQuery = (forceRefetch: boolean) =>
      endpoint &&
      dispatch(
        endpoint.initiate(originalArgs, {subscribe: false, forceRefetch}),
      );

    if (selectEntry()?.status === 'pending') {
      // Joins the request in progress, whose response may predate the change.
      await requestQuery(false);
    }
    const entry = selectEntry();
    if (entry && !hasSeveralPages(entry.data)) {
      await requestQuery(true);
    }
  };
}

function hasSeveralPages(data: unknown): boolean {
  return (
    data instanceof Object &&
    'pageParams' in data &&
    Array.isArray(data.pageParams) &&
    data.pageParams.length > 1
  );
}
