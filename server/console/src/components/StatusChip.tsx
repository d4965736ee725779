import {alpha, Chip} from '@mui/material';
import {formatIdentifier} from '../format';

const STATUS_COLORS = {
  active: 'success',
  cancelled: 'error',
  completed: 'info',
  confirmed: 'success',
  discontinued: 'primary',
  dismissed: 'primary',
  draft: 'primary',
  expired: 'primary',
  handled: 'success',
  launched: 'success',
  live: 'success',
  open: 'warning',
  pending: 'warning',
  published: 'success',
  rejected: 'error',
  removed: 'error',
  requested: 'warning',
  scheduled: 'info',
  sold: 'info',
  suspended: 'error',
  unanswered: 'error',
  unverified: 'warning',
  upcoming: 'info',
  verified: 'success',
} as const;

export function StatusChip({status}: {status: keyof typeof STATUS_COLORS}) {
  const colorName = STATUS_COLORS[status];
  return (
    <Chip
      size="small"
      label={formatIdentifier(status)}
      sx={({palette}) => ({
        color: palette[colorName].main,
        bgcolor: alpha(palette[colorName].main, 0.1),
        borderRadius: '5px',
        fontSize: 12,
        fontWeight: 600,
      })}
    />
  );
}
