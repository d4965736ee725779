import {createTheme} from '@mui/material';

export const colors = {
  navy: '#081041',
  navyRaised: '#1A234F',
  yellow: '#FED428',
  textOnNavy: '#C9CCE0',
  page: '#F4F5FA',
  border: '#DFE2EE',
};

export const PHONE_QUERY = '@media (max-width: 599px)';

export const theme = createTheme({
  palette: {
    primary: {main: colors.navy},
    secondary: {main: colors.yellow, dark: '#EBC010', contrastText: '#111827'},
    success: {main: '#146C36'},
    warning: {main: '#855D00'},
    error: {main: '#B8202F'},
    info: {main: '#2C46A8'},
    background: {default: colors.page},
    text: {primary: '#111827', secondary: '#5B6275'},
    divider: colors.border,
  },
  shape: {borderRadius: 10},
  typography: {
    fontFamily: 'Poppins, sans-serif',
    fontWeightMedium: 600,
    h1: {fontSize: 22, lineHeight: '30px', fontWeight: 700},
    h2: {fontSize: 16, lineHeight: '22px', fontWeight: 600},
    body1: {fontSize: 14},
    body2: {fontSize: 13},
    button: {textTransform: 'none'},
  },
  components: {
    MuiButton: {defaultProps: {disableElevation: true}},
    MuiCard: {
      defaultProps: {variant: 'outlined'},
      styleOverrides: {root: {borderRadius: 15}},
    },
    MuiDialog: {
      defaultProps: {fullWidth: true, maxWidth: 'sm'},
      styleOverrides: {paper: {[PHONE_QUERY]: {width: '100%', margin: 16}}},
    },
    MuiDialogTitle: {styleOverrides: {root: {fontSize: 18, fontWeight: 600}}},
    MuiDialogActions: {styleOverrides: {root: {padding: '8px 24px 20px'}}},
    MuiOutlinedInput: {
      styleOverrides: {
        root: {
          backgroundColor: 'white',
          // Safari on an iPhone zooms into a field with smaller text.
          '@media (pointer: coarse)': {fontSize: 16},
        },
      },
    },
    MuiTextField: {defaultProps: {variant: 'outlined', fullWidth: true}},
  },
});
