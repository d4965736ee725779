import {colors, PHONE_QUERY} from '../../theme';

/** On a phone each row becomes a block of labelled values, and the header a sort bar. */
export const stackedTableStyles = {
  [PHONE_QUERY]: {
    '& .RaDataTable-table, & .RaDataTable-thead, & .RaDataTable-tbody': {
      display: 'block',
    },
    '& .RaDataTable-headerRow': {
      display: 'none',
      '&:has(.MuiTableSortLabel-root)': {display: 'flex'},
      alignItems: 'center',
      overflowX: 'auto',
      borderBottom: `1px solid ${colors.border}`,
      '&::before': {
        content: '"Sort"',
        pl: 2,
        pr: 1,
        fontSize: 12,
        color: 'text.secondary',
      },
      '& > th': {width: 'auto', px: 1, border: 0},
      '& > th:not(:has(.MuiTableSortLabel-root))': {display: 'none'},
    },
    '& .RaDataTable-expandRow, & .RaDataTable-expandRow > td': {
      display: 'block',
    },
    '& .RaDataTable-tbody > .RaDataTable-row': {
      position: 'relative',
      display: 'grid',
      gridTemplateColumns: 'repeat(2, minmax(0, 1fr))',
      gap: 1.25,
      p: 2,
      borderBottom: `1px solid ${colors.border}`,
      '& > td': {width: 'auto', p: 0, border: 0, textAlign: 'left'},
      '& > td:first-of-type, & > td:not([data-heading]), & > .fullWidthCell': {
        gridColumn: '1 / -1',
      },
      '& > td[data-heading]:not(:first-of-type)::before': {
        content: 'attr(data-heading)',
        display: 'block',
        fontSize: 12,
        color: 'text.secondary',
      },
      '& > .RaDataTable-expandIconCell': {
        position: 'absolute',
        top: 8,
        right: 8,
      },
    },
  },
};
