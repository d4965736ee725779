import {styled} from '@mui/material';

/** Gives its inputs equal widths, and wraps them in a narrow window. */
export const InputRow = styled('div')(({theme}) => ({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(200px, 1fr))',
  alignItems: 'start',
  gap: theme.spacing(1, 2),
  marginBottom: theme.spacing(1),
  '& .MuiFormControl-root': {marginBlock: 0},
}));
