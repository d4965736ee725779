import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isConnectionFailure} from '../api/ApiFailure';
import type {QueryState} from '../hooks/QueryState';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {MessageState, type MessageStateProps} from './MessageState';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Mirrors the layout of the content. */
  skeleton: ReactNode;
  errorTitle: string;
  /** Shown in place of the error state when the server answers 404. */
  notFoundState?: MessageStateProps;
  children: (data: Data) => ReactNode;
}

/** Chooses between the loading, error and content states of a query. */
export function QueryContent<Data>({
  query,
  skeleton,
  errorTitle,
  notFoundState,
  children,
}: QueryContentProps<Data>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {data, error, refetch} = query;

  if (data !== undefined) {
    return children(data);
  }
  if (!error) {
    return skeleton;
  }
  if (error.errorCode === 'NOT_FOUND' && notFoundState) {
    return <MessageState {...notFoundState} />;
  }
  return (
    <MessageState
      icon={isConnectionFailure(error) ? 'cloud-off' : 'error-outline'}
      title={errorTitle}
      message={getErrorMessage(error)}
      action={{label: t('common.retry'), onPress: refetch}}
    />
  );
}
