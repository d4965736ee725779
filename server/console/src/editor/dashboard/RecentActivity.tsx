import {Stack, Typography} from '@mui/material';
import {useGetList} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';
import {QueryContent} from '../../components/QueryContent';
import {formatDateTime, formatIdentifier} from '../../format';
import {getActorName} from '../audit/getActorName';
import {Section} from '../layout/Section';
import {RecordSummary} from '../lists/RecordSummary';

export function RecentActivity() {
  const query = useGetList<Schemas['StaffAuditEntry']>('audit-entries', {
    pagination: {page: 1, perPage: 5},
    sort: {field: 'createdAt', order: 'DESC'},
  });
  return (
    <Section
      title="Recent changes"
      description="The latest entries of the audit log.">
      <QueryContent query={query}>
        {entries => (
          <Stack spacing={2}>
            {entries.length === 0 && (
              <Typography color="textSecondary">
                No editor has changed anything yet.
              </Typography>
            )}
            {entries.map(entry => (
              <RecordSummary
                key={entry.id}
                title={`${formatIdentifier(entry.action)}: ${entry.recordLabel}`}
                subtitle={`${getActorName(entry)} · ${formatDateTime(entry.createdAt)}`}
              />
            ))}
          </Stack>
        )}
      </QueryContent>
    </Section>
  );
}
