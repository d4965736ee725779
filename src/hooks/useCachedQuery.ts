import {useIsFocused} from '@react-navigation/native';
import type {TypedUseQuery} from '@reduxjs/toolkit/query/react';
import {toApiFailure} from '../api/ApiFailure';
import type {ApiBaseQuery} from '../api/baseApi';
import type {QueryOptions, QueryState} from './QueryState';
import {createSubscriptionOptions, useScreenReturn} from './refetchPolicy';
import {usePersistedResponse} from './usePersistedResponse';

interface QueryEndpoint<Argument, Data> {
  name: string;
  Types: {QueryArg: Argument; ResultType: Data};
  useQuery: NoInfer<TypedUseQuery<Data, Argument, ApiBaseQuery>>;
}

/** Reads one resource: persisted data at once, refetched on focus and on reconnect. */
export function useCachedQuery<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument>,
  {skip = false, pollingIntervalMs, isPersisted = true}: QueryOptions = {},
): QueryState<Data> {
  const isScreenFocused = useIsFocused();
  const result = endpoint.useQuery(argument, {
    skip,
    ...createSubscriptionOptions(isScreenFocused, pollingIntervalMs),
  });
  const error = result.error && toApiFailure(result.error);
  const response = usePersistedResponse<Data>({
    endpointName: endpoint.name,
    argument,
    isEnabled: isPersisted && !skip,
    data: result.currentData,
    fetchedAt: result.fulfilledTimeStamp,
    error,
  });

  async function refetch(): Promise<unknown> {
    return result.isUninitialized ? undefined : result.refetch();
  }
  useScreenReturn(isScreenFocused, refetch);

  return {...response, error, isFetching: result.isFetching, refetch};
}
