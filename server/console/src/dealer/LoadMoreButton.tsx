import {Button} from '@mui/material';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';

interface LoadMoreButtonProps {
  query: UseInfiniteQueryResult;
  label: string;
}

export function LoadMoreButton({query, label}: LoadMoreButtonProps) {
  return (
    query.hasNextPage && (
      <Button
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}>
        {label}
      </Button>
    )
  );
}
