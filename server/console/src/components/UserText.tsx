import {styled, Typography} from '@mui/material';

/** Text that a user typed: keeps its line breaks and wraps long words. */
export const UserText = styled(Typography)({
  whiteSpace: 'pre-wrap',
  overflowWrap: 'anywhere',
});
