import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatPhone} from '../../format';
import {VEHICLE_TYPE_LABELS} from '../../labels';
import {
  brandFilter,
  createSelectFilter,
  searchFilter,
  vehicleTypeFilter,
} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';

const Column = ListColumn<Schemas['StaffDealer']>;

export function DealerList() {
  return (
    <ListPage
      title="Dealers"
      description="The app shows verified dealers only."
      emptyMessage="Add a dealer, or import a spreadsheet."
      createLabel="New dealer"
      sort={{field: 'name', order: 'ASC'}}
      filters={[
        searchFilter,
        brandFilter,
        vehicleTypeFilter,
        createSelectFilter('verified', 'Status', {
          true: 'Verified',
          false: 'Unverified',
        }),
      ]}
      rowClick="edit">
      <Column
        source="name"
        render={dealer => (
          <RecordSummary
            title={dealer.name}
            subtitle={dealer.brandNames.join(', ')}
            to={dealer.id}
          />
        )}
      />
      <Column source="cityName" label="City" />
      <Column
        source="vehicleType"
        label="Type"
        render={dealer => VEHICLE_TYPE_LABELS[dealer.vehicleType]}
      />
      <Column
        label="Public phone"
        render={dealer => formatPhone(dealer.phone)}
      />
      <Column
        label="Login phone"
        render={dealer => formatPhone(dealer.loginPhone ?? '–')}
      />
      <Column
        source="verified"
        label="Status"
        render={dealer => (
          <StatusChip status={dealer.verified ? 'verified' : 'unverified'} />
        )}
      />
    </ListPage>
  );
}
