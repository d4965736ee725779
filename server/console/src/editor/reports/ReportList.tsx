import {Link, Stack, Typography} from '@mui/material';
import {Link as RouterLink} from 'react-router-dom';
import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {UserText} from '../../components/UserText';
import {formatDateTime} from '../../format';
import {createSelectFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {Photo} from '../lists/Photo';
import {RecordSummary} from '../lists/RecordSummary';
import {ReportActions} from './ReportActions';

type Report = Schemas['StaffReport'];

const Column = ListColumn<Report>;

const STATUS_LABELS: Record<Report['status'], string> = {
  open: 'Open',
  removed: 'Removed',
  dismissed: 'Dismissed',
};

const TARGET_LABELS: Record<Report['targetType'], string> = {
  listing: 'Listing',
  review: 'Review',
  message: 'Message',
};

const REASON_LABELS: Record<Report['reason'], string> = {
  fraud: 'Fraud',
  incorrect: 'Incorrect details',
  offensive: 'Offensive',
  spam: 'Spam',
  other: 'Other',
};

export function ReportList() {
  return (
    <ListPage
      title="Reports"
      description="Listings, reviews and messages that users have reported."
      emptyMessage="Nobody has reported anything."
      sort={{field: 'createdAt', order: 'ASC'}}
      filterDefaultValues={{status: 'open'}}
      filters={[
        createSelectFilter('status', 'Status', STATUS_LABELS),
        createSelectFilter('targetType', 'Content', TARGET_LABELS),
        createSelectFilter('reason', 'Reason', REASON_LABELS),
      ]}>
      <Column
        label="Reported content"
        width="42%"
        render={report => <ReportedContent report={report} />}
      />
      <Column
        source="createdAt"
        label="Report"
        cellClassName="fullWidthCell"
        render={report => (
          <>
            <RecordSummary
              title={REASON_LABELS[report.reason]}
              subtitle={`${report.reporterName} · ${formatDateTime(report.createdAt)}`}
            />
            <UserText variant="body2">{report.comment}</UserText>
          </>
        )}
      />
      <Column
        source="status"
        render={report => <StatusChip status={report.status} />}
      />
      <Column render={report => <ReportActions report={report} />} />
    </ListPage>
  );
}

function ReportedContent({report}: {report: Report}) {
  return (
    <Stack spacing={0.75} sx={{alignItems: 'flex-start'}}>
      <Typography variant="caption" color="textSecondary">
        {TARGET_LABELS[report.targetType]} by{' '}
        {report.authorName ?? 'a deleted account'}
        {report.isTargetDeleted && ' (since deleted)'}
      </Typography>
      <UserText variant="body2">{report.targetText}</UserText>
      {report.targetType === 'listing' && !report.isTargetDeleted && (
        <Stack direction="row" spacing={1} sx={{alignItems: 'center'}}>
          {report.targetPhotoUrls.slice(0, 3).map(url => (
            <Photo key={url} url={url} width={80} />
          ))}
          <Link component={RouterLink} to={`/listings/${report.targetId}/show`}>
            Open listing
          </Link>
        </Stack>
      )}
    </Stack>
  );
}
