import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatDate, formatNumber, formatRupees} from '../../format';
import {CITY_LABELS} from '../data/places';
import {RecordSelect} from '../forms/RecordSelect';
import {createSelectFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';
import {formatListingTitle} from './formatListingTitle';

const Column = ListColumn<Schemas['StaffListingSummary']>;

const STATUS_LABELS: Record<Schemas['ListingStatus'], string> = {
  pending: 'Pending',
  live: 'Live',
  rejected: 'Rejected',
  sold: 'Sold',
  expired: 'Expired',
};

export function ListingList() {
  return (
    <ListPage
      title="Listings"
      description="Every used vehicle. Open a live one to take it down."
      emptyMessage="Listings appear here when sellers publish them in the app."
      filters={[
        createSelectFilter('status', 'Status', STATUS_LABELS),
        <RecordSelect
          source="sellerId"
          label="Seller"
          reference="users"
          alwaysOn
        />,
      ]}
      rowClick="show">
      <Column
        label="Vehicle"
        render={listing => (
          <RecordSummary
            title={formatListingTitle(listing)}
            subtitle={`${formatNumber(listing.kmDriven)} km`}
            photoUrl={listing.coverUrl}
            to={`${listing.id}/show`}
          />
        )}
      />
      <Column
        label="Price"
        align="right"
        render={listing => formatRupees(listing.price)}
      />
      <Column label="City" render={listing => CITY_LABELS[listing.city]} />
      <Column label="Seller" render={listing => listing.sellerName} />
      <Column
        label="Submitted"
        render={listing => formatDate(listing.submittedAt)}
      />
      <Column
        label="Status"
        render={listing => <StatusChip status={listing.status} />}
      />
    </ListPage>
  );
}
