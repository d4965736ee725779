import {Box, Stack, Typography} from '@mui/material';
import type {ReactNode} from 'react';

interface PageHeaderProps {
  title: ReactNode;
  description?: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({title, description, children}: PageHeaderProps) {
  return (
    <Stack
      direction="row"
      sx={{alignItems: 'center', flexWrap: 'wrap', gap: 1, mb: 2}}>
      <Box sx={{flex: '1 1 260px', overflowWrap: 'anywhere'}}>
        <Typography variant="h1">{title}</Typography>
        <Typography color="textSecondary">{description}</Typography>
      </Box>
      {children}
    </Stack>
  );
}
