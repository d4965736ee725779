import CloudOffIcon from '@mui/icons-material/CloudOff';
import {Button} from '@mui/material';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: Error;
  onRetry(): void;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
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
