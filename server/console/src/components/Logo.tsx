import {Stack, Typography} from '@mui/material';
import wheelUrl from '../assets/wheel.svg';
import {colors} from '../theme';

/** For navy surfaces. */
export function Logo({subtitle}: {subtitle: string}) {
  return (
    <Stack direction="row" spacing={1} sx={{alignItems: 'center'}}>
      <img src={wheelUrl} alt="" width={34} height={34} />
      <Typography sx={{fontSize: 20, fontWeight: 700, color: 'white'}}>
        Pahiya
      </Typography>
      <Typography sx={{color: colors.yellow, pt: 0.5}}>{subtitle}</Typography>
    </Stack>
  );
}
