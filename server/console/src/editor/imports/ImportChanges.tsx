import {Alert, AlertTitle, Stack} from '@mui/material';
import type {Schemas} from '../../api/apiTypes';
import {formatCount, formatIdentifier, formatNumber} from '../../format';
import {TextTable} from '../lists/TextTable';

export function ImportChanges({result}: {result: Schemas['ImportResult']}) {
  const {isDryRun, changes, ignoredColumns} = result;
  return (
    <Stack spacing={1}>
      <Alert severity={isDryRun ? 'info' : 'success'}>
        <AlertTitle>
          {isDryRun
            ? 'The file has no errors. Nothing is imported yet.'
            : 'Imported'}
        </AlertTitle>
        {formatCount(result.rowCount, 'row')}:{' '}
        {formatNumber(result.createdCount)} new,{' '}
        {formatNumber(result.updatedCount)} changed,{' '}
        {formatNumber(result.unchangedCount)} unchanged.
        {changes.length < result.createdCount + result.updatedCount &&
          ` The first ${formatNumber(changes.length)} changes are listed.`}
      </Alert>
      {ignoredColumns.length > 0 && (
        <Alert severity="warning">
          These columns are ignored: {ignoredColumns.join(', ')}
        </Alert>
      )}
      {changes.length > 0 && (
        <TextTable
          headings={['Row', 'Change', 'Record', 'Values']}
          rows={changes.map(
            ({rowNumber, action, recordType, label, fields}) => [
              rowNumber,
              `${formatIdentifier(action)} ${recordType}`,
              label,
              fields.map(formatField).join('\n'),
            ],
          )}
        />
      )}
    </Stack>
  );
}

function formatField({
  name,
  from,
  to,
}: Schemas['ImportChange']['fields'][number]): string {
  return from === null ? `${name}: ${to}` : `${name}: ${from} → ${to}`;
}
