import SearchOffIcon from '@mui/icons-material/SearchOff';
import {Button} from '@mui/material';
import {Link} from 'react-router-dom';
import {EmptyState} from './EmptyState';

export function NotFoundState() {
  return (
    <EmptyState
      icon={<SearchOffIcon />}
      title="Not found"
      message="It may have been deleted, or the link may be wrong."
      action={
        <Button component={Link} to="/" variant="outlined" size="large">
          Go to the home page
        </Button>
      }
    />
  );
}
