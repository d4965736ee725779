import CloudOffIcon from '@mui/icons-material/CloudOff';
import {Button} from '@mui/material';
import {hasErrorCode} from '../api/ApiError';
import {EmptyState} from './EmptyState';
import {NotFoundState} from './NotFoundState';

interface ErrorStateProps {
  error: Error;
  onRetry(): void;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  if (hasErrorCode(error, 'NOT_FOUND')) {
    return <NotFoundState />;
  }
  return (
    <EmptyState
      icon={<CloudOffIcon />}
      title="This did not load"
      message={error.message}
      action={
        <Button variant="outlined" size="large" onClick={() => onRetry()}>
          Try again
        </Button>
      }
    />
  );
}
