import {Card, Typography} from '@mui/material';
import type {ReactNode} from 'react';

interface SectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function Section({title, description, children}: SectionProps) {
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{p: 2.5, mb: 2, overflow: 'visible'}}>
      <Typography variant="h2">{title}</Typography>
      <Typography variant="body2" color="textSecondary" sx={{mb: 2}}>
        {description}
      </Typography>
      {children}
    </Card>
  );
}
