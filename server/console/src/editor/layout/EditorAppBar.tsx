import LogoutIcon from '@mui/icons-material/Logout';
import {AppBar, Button, Toolbar, Typography} from '@mui/material';
import {SidebarToggleButton} from 'react-admin';
import {useSession} from '../../api/sessionStore';
import {signOut} from '../../api/signOut';
import {Logo} from '../../components/Logo';
import {formatPhone} from '../../format';
import {colors, PHONE_QUERY} from '../../theme';

export function EditorAppBar() {
  const user = useSession()?.user;
  return (
    <AppBar elevation={0}>
      <Toolbar
        variant="dense"
        disableGutters
        sx={{height: 56, gap: 1, px: 1.25}}>
        <SidebarToggleButton />
        <Logo subtitle="Console" />
        <Typography
          noWrap
          sx={{
            flex: 1,
            textAlign: 'right',
            color: colors.textOnNavy,
            [PHONE_QUERY]: {visibility: 'hidden'},
          }}>
          {user && (user.displayName || formatPhone(user.phone))}
        </Typography>
        <Button
          color="inherit"
          startIcon={<LogoutIcon />}
          onClick={signOut}
          sx={{flexShrink: 0, mx: 1}}>
          Sign out
        </Button>
      </Toolbar>
    </AppBar>
  );
}
