import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {apiClient, readData} from '../api/apiClient';
import type {Schemas} from '../api/apiTypes';
import {pollingOptions} from './pollingOptions';

export function useEnquiries(
  dealerId: string,
): UseInfiniteQueryResult<Schemas['Enquiry'][]> {
  return useInfiniteQuery({
    ...pollingOptions,
    queryKey: ['enquiries', dealerId],
    queryFn: ({pageParam: cursor}) =>
      readData(
        apiClient.GET('/enquiries', {
          params: {query: {side: 'seller', dealerId, cursor}},
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.items),
  });
}
