import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import {ListButton} from 'react-admin';

export function BackToListButton() {
  return (
    <ListButton
      label="Back to the list"
      icon={<ArrowBackIcon />}
      size="medium"
    />
  );
}
