import ArrowForwardIcon from '@mui/icons-material/ArrowForward';
import {Card, CardActionArea, Stack, Typography} from '@mui/material';
import {Link} from 'react-router-dom';
import {formatNumber} from '../../format';
import {colors} from '../../theme';

interface WaitingCardProps {
  count: number;
  label: string;
  actionLabel: string;
  to: string;
}

export function WaitingCard({count, label, actionLabel, to}: WaitingCardProps) {
  const isWaiting = count > 0;
  return (
    <Card
      sx={isWaiting ? {bgcolor: colors.navyRaised, color: 'white'} : undefined}>
      <CardActionArea component={Link} to={to} sx={{height: '100%'}}>
        <Stack sx={{height: '100%', p: {xs: 2, sm: 2.5}}}>
          <Typography
            sx={{
              fontSize: 30,
              fontWeight: 700,
              color: isWaiting ? colors.yellow : 'text.secondary',
            }}>
            {formatNumber(count)}
          </Typography>
          <Typography sx={{fontWeight: 600, flex: 1}}>{label}</Typography>
          <Stack
            direction="row"
            spacing={0.5}
            sx={{alignItems: 'center', mt: 1.5, opacity: 0.8}}>
            <Typography variant="body2">
              {isWaiting ? actionLabel : 'All clear'}
            </Typography>
            <ArrowForwardIcon fontSize="inherit" />
          </Stack>
        </Stack>
      </CardActionArea>
    </Card>
  );
}
