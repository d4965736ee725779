import {Box, Link, Stack, Typography} from '@mui/material';
import {Link as RouterLink} from 'react-router-dom';
import {Photo} from './Photo';

interface RecordSummaryProps {
  title: string;
  subtitle?: string | null;
  /** Null shows a placeholder; undefined shows no thumbnail. */
  photoUrl?: string | null;
  /** Makes the title a link, so that the keyboard can open the record. */
  to?: string;
}

export function RecordSummary({
  title,
  subtitle,
  photoUrl,
  to,
}: RecordSummaryProps) {
  return (
    <Stack direction="row" spacing={1.5} sx={{alignItems: 'center'}}>
      {photoUrl !== undefined && <Photo url={photoUrl} width={64} />}
      <Box sx={{minWidth: 90, overflowWrap: 'anywhere'}}>
        <Typography variant="body2" sx={{fontWeight: 600}}>
          {to ? (
            <Link
              component={RouterLink}
              to={to}
              underline="hover"
              onClick={event => event.stopPropagation()}>
              {title}
            </Link>
          ) : (
            title
          )}
        </Typography>
        <Typography variant="caption" color="textSecondary" component="div">
          {subtitle}
        </Typography>
      </Box>
    </Stack>
  );
}
