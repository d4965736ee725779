import {createTheme} from '@mui/material';
import {colors, PHONE_QUERY, theme} from '../../theme';

export const editorTheme = createTheme(theme, {
  sidebar: {width: 216, closedWidth: 0},
  components: {
    MuiAutocomplete: {defaultProps: {fullWidth: true}},
    MuiFormControl: {
      defaultProps: {variant: 'outlined', size: 'small', fullWidth: true},
    },
    MuiTextField: {defaultProps: {size: 'small'}},
    MuiTableCell: {
      styleOverrides: {
        root: {borderColor: colors.border},
        sizeSmall: {padding: '10px 14px'},
        head: {color: theme.palette.text.secondary, whiteSpace: 'nowrap'},
      },
    },
    RaFilterForm: {
      styleOverrides: {
        root: {
          gap: 8,
          paddingBottom: 12,
          '& .MuiFormControl-root': {marginBlock: 0},
          '& .filter-field': {width: 190},
          '& .RaFilterFormInput-spacer': {width: 0},
          [PHONE_QUERY]: {
            display: 'grid',
            gridTemplateColumns: 'repeat(2, minmax(0, 1fr))',
            '& .filter-field': {width: 'auto'},
            '& .filter-field .MuiFormControl-root': {minWidth: 0},
            '& .RaFilterFormInput-spacer': {display: 'none'},
          },
        },
      },
    },
    RaSimpleFormIterator: {
      styleOverrides: {
        root: {
          marginTop: 0,
          '& > ul > .RaSimpleFormIterator-line': {
            borderBottom: 0,
            paddingTop: 12,
          },
          '& .MuiFormControl-root': {marginBlock: 0},
          '& .RaSimpleFormIterator-action': {
            visibility: 'visible !important',
            whiteSpace: 'nowrap',
            marginTop: 0,
          },
          '& .ra-input': {marginLeft: 0},
          '& .RaSimpleFormIterator-buttons': {marginTop: 6},
        },
      },
    },
    RaLayout: {
      styleOverrides: {
        root: {
          minWidth: 0,
          '& .RaLayout-appFrame': {marginTop: 56},
          '& .RaLayout-content': {
            display: 'block',
            minWidth: 0,
            padding: '20px 24px',
            [PHONE_QUERY]: {padding: 16},
          },
        },
      },
    },
    RaSidebar: {
      styleOverrides: {
        root: {
          height: 'auto',
          backgroundColor: colors.navy,
          '& .RaSidebar-fixed': {height: 'calc(100vh - 56px)'},
          '& .MuiPaper-root': {backgroundColor: colors.navy},
          '&.MuiDrawer-modal': {backgroundColor: 'transparent'},
        },
      },
    },
    RaMenuItemLink: {
      styleOverrides: {
        root: {
          margin: '0 10px',
          padding: '5px 10px',
          borderRadius: 10,
          color: colors.textOnNavy,
          '& .RaMenuItemLink-icon': {color: 'inherit', minWidth: 32},
          '&:hover, &.Mui-focusVisible': {backgroundColor: colors.navyRaised},
          '&.RaMenuItemLink-active': {
            color: colors.navy,
            backgroundColor: colors.yellow,
            fontWeight: 600,
          },
        },
      },
    },
  },
});
