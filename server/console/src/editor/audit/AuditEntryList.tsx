import {Typography} from '@mui/material';
import {useRecordContext} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';
import {formatDateTime, formatIdentifier} from '../../format';
import {createSelectFilter, searchFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {TextTable} from '../lists/TextTable';
import {getActorName} from './getActorName';

type AuditEntry = Schemas['StaffAuditEntry'];

const Column = ListColumn<AuditEntry>;

const AREA_LABELS: Record<string, string> = {
  listings: 'Listings',
  reports: 'Reports',
  users: 'Users',
  feedback: 'Feedback',
  brands: 'Brands',
  models: 'Models',
  variants: 'Variants',
  articles: 'Articles',
  dealers: 'Dealers',
  'charge-rules': 'Taxes and fees',
  settings: 'Settings',
  members: 'Staff',
};

export function AuditEntryList() {
  return (
    <ListPage
      title="Audit log"
      description="Who changed what. Open a row to see the values."
      emptyMessage="Every change that an editor makes is recorded here."
      sort={{field: 'createdAt', order: 'DESC'}}
      filters={[
        searchFilter,
        createSelectFilter('resource', 'Area', AREA_LABELS),
      ]}
      rowClick="expand"
      expand={<ChangeTable />}>
      <Column
        source="createdAt"
        label="When"
        render={entry => formatDateTime(entry.createdAt)}
      />
      <Column label="Editor" render={getActorName} />
      <Column label="Action" render={entry => formatIdentifier(entry.action)} />
      <Column label="Area" render={entry => AREA_LABELS[entry.resource]} />
      <Column label="Record" render={entry => entry.recordLabel} />
    </ListPage>
  );
}

function ChangeTable() {
  const changes = Object.entries(useRecordContext<AuditEntry>()?.changes ?? {});
  if (changes.length === 0) {
    return (
      <Typography variant="body2" color="textSecondary" sx={{p: 2}}>
        No field values were recorded.
      </Typography>
    );
  }
  return (
    <TextTable
      headings={['Field', 'Before', 'After']}
      rows={changes.map(([name, {from, to}]) => [
        formatIdentifier(name),
        formatValue(from),
        formatValue(to),
      ])}
    />
  );
}

function formatValue(value: unknown): string {
  return value && typeof value === 'object'
    ? JSON.stringify(value)
    : String(value ?? '–');
}
