import {Avatar, Stack, Typography} from '@mui/material';
import type {ReactNode} from 'react';

interface EmptyStateProps {
  icon: ReactNode;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({icon, title, message, action}: EmptyStateProps) {
  return (
    <Stack
      spacing={1.5}
      sx={{alignItems: 'center', textAlign: 'center', px: 3, py: 8}}>
      <Avatar
        sx={{
          width: 56,
          height: 56,
          bgcolor: 'primary.main',
          color: 'secondary.main',
        }}>
        {icon}
      </Avatar>
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary" sx={{maxWidth: 420}}>
        {message}
      </Typography>
      {action}
    </Stack>
  );
}
