import {Box} from '@mui/material';
import {QueryContent} from '../../components/QueryContent';
import {useWaitingCounts} from '../data/useWaitingCounts';
import {PageHeader} from '../layout/PageHeader';
import {getFilteredListPath} from '../lists/getFilteredListPath';
import {ContentTotals} from './ContentTotals';
import {RecentActivity} from './RecentActivity';
import {WaitingCard} from './WaitingCard';

export function Dashboard() {
  return (
    <>
      <PageHeader
        title="Dashboard"
        description="What is waiting for an editor."
      />
      <QueryContent query={useWaitingCounts()}>
        {counts => (
          <>
            <Box
              sx={{
                display: 'grid',
                gridTemplateColumns: {
                  xs: 'repeat(2, 1fr)',
                  md: 'repeat(4, 1fr)',
                },
                gap: 2,
                mb: 2,
              }}>
              <WaitingCard
                count={counts.pendingListingCount}
                label="Listings to review"
                actionLabel="Start reviewing"
                to="/moderation"
              />
              <WaitingCard
                count={counts.openReportCount}
                label="Open reports"
                actionLabel="See reports"
                to={getFilteredListPath('reports', {status: 'open'})}
              />
              <WaitingCard
                count={counts.unansweredBookingCount}
                label="Test drives unanswered for a day"
                actionLabel="Follow up"
                to={getFilteredListPath('bookings', {isUnanswered: 'true'})}
              />
              <WaitingCard
                count={counts.unhandledFeedbackCount}
                label="New feedback"
                actionLabel="Read feedback"
                to={getFilteredListPath('feedback', {isHandled: 'false'})}
              />
            </Box>
            <Box
              sx={{
                display: 'grid',
                gridTemplateColumns: {md: '1fr 1fr'},
                columnGap: 2,
              }}>
              <ContentTotals />
              <RecentActivity />
            </Box>
          </>
        )}
      </QueryContent>
    </>
  );
}
