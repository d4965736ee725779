import {CircularProgress, Stack} from '@mui/material';

export function LoadingState() {
  return (
    <Stack sx={{alignItems: 'center', py: 12}}>
      <CircularProgress aria-label="Loading" />
    </Stack>
  );
}
