import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

interface QueryContentProps<Data> {
  query: {data: Data | undefined; error: Error | null; refetch(): unknown};
  children(data: Data): ReactNode;
}

/** Loaded data stays on screen when a later refetch fails. */
export function QueryContent<Data>({query, children}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
