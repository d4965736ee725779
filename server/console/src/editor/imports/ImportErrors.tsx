import {Alert, AlertTitle} from '@mui/material';
import type {ApiError} from '../../api/ApiError';
import {TextTable} from '../lists/TextTable';

export function ImportErrors({error: {message, rowErrors}}: {error: ApiError}) {
  if (rowErrors.length === 0) {
    return <Alert severity="error">{message}</Alert>;
  }
  return (
    <>
      <Alert severity="error">
        <AlertTitle>Nothing was imported</AlertTitle>
        Correct these rows in your spreadsheet, then check the file again.
      </Alert>
      <TextTable
        headings={['Row', 'Column', 'What to correct']}
        rows={rowErrors.map(error => [
          error.rowNumber,
          error.column ?? 'Whole row',
          error.message,
        ])}
      />
    </>
  );
}
