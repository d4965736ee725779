import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatDate, formatPhone} from '../../format';
import {SLOT_LABELS} from '../../labels';
import {RecordSelect} from '../forms/RecordSelect';
import {createSelectFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';

const Column = ListColumn<Schemas['StaffBooking']>;

const STATUS_LABELS: Record<Schemas['BookingStatus'], string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

export function BookingList() {
  return (
    <ListPage
      title="Test drives"
      description="Dealers answer these themselves. Call a dealer who has not answered for a day."
      emptyMessage="Test drives appear here when people book them in the app."
      sort={{field: 'createdAt', order: 'DESC'}}
      filters={[
        createSelectFilter('status', 'Status', STATUS_LABELS),
        createSelectFilter('isUnanswered', 'Waiting', {
          true: 'Unanswered for a day',
        }),
        <RecordSelect
          source="dealerId"
          label="Dealer"
          reference="dealers"
          alwaysOn
        />,
      ]}>
      <Column
        source="date"
        label="When"
        render={booking => (
          <RecordSummary
            title={formatDate(booking.date)}
            subtitle={SLOT_LABELS[booking.slot]}
          />
        )}
      />
      <Column
        label="Vehicle"
        render={booking => (
          <RecordSummary
            title={`${booking.brandName} ${booking.modelName}`}
            subtitle={booking.variantName}
          />
        )}
      />
      <Column
        label="Customer"
        render={booking => (
          <RecordSummary
            title={booking.name ?? 'Deleted account'}
            subtitle={booking.maskedPhone}
          />
        )}
      />
      <Column
        source="dealerName"
        label="Dealer"
        render={booking => (
          <RecordSummary
            title={booking.dealerName}
            subtitle={formatPhone(booking.dealerPhone)}
            to={`/dealers/${booking.dealerId}`}
          />
        )}
      />
      <Column
        source="createdAt"
        label="Requested"
        render={booking => formatDate(booking.createdAt)}
      />
      <Column
        source="status"
        render={booking => (
          <StatusChip
            status={booking.isUnanswered ? 'unanswered' : booking.status}
          />
        )}
      />
    </ListPage>
  );
}
