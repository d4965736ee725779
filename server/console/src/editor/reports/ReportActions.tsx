import {Stack} from '@mui/material';
import {apiClient} from '../../api/apiClient';
import type {Schemas} from '../../api/apiTypes';
import {ActionButton} from '../lists/ActionButton';
import {SuspensionButton} from '../users/SuspensionButton';

export function ReportActions({report}: {report: Schemas['StaffReport']}) {
  const params = {path: {id: report.id}};
  return (
    <Stack spacing={0.75}>
      {report.status === 'open' && (
        <>
          <ActionButton
            label="Dismiss"
            successMessage="The report is dismissed."
            sendAction={() =>
              apiClient.POST('/staff/reports/{id}/dismiss', {params})
            }
          />
          <ActionButton
            label={`Remove ${report.targetType}`}
            successMessage={`The ${report.targetType} is removed.`}
            sendAction={() =>
              apiClient.POST('/staff/reports/{id}/remove', {params})
            }
            confirmation={{
              title: `Remove this ${report.targetType}?`,
              message:
                'Users no longer see it, and every open report of it is closed.',
            }}
          />
        </>
      )}
      {report.authorId && (
        <SuspensionButton
          userId={report.authorId}
          isSuspended={report.isAuthorSuspended}
        />
      )}
    </Stack>
  );
}
