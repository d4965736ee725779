import {Alert, AlertTitle} from '@mui/material';
import type {ApiError} from '../../api/ApiError';
import {TextTable} from '../lists/TextTable';

export function ImportErrors({error: {message, rowErrors}}: {error: ApiError}) {
  return (
    <>
      <Alert severity="error">
        <AlertTitle>Nothing was imported</AlertTitle>
        {message}
      </Alert>
      {rowErrors.length > 0 && (
        <TextTable
          headings={['Row', 'Column', 'What to correct']}
          rows={rowErrors.map(error => [
            error.rowNumber,
            error.column ?? 'Whole row',
            error.message,
          ])}
        />
      )}
    </>
  );
}
