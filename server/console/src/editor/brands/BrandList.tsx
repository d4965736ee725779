import {Link} from '@mui/material';
import {Link as RouterLink} from 'react-router-dom';
import type {Schemas} from '../../api/apiTypes';
import {VEHICLE_TYPE_LABELS} from '../../labels';
import {searchFilter, vehicleTypeFilter} from '../lists/filters';
import {getFilteredListPath} from '../lists/getFilteredListPath';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';

const Column = ListColumn<Schemas['StaffBrand']>;

export function BrandList() {
  return (
    <ListPage
      title="Brands"
      description="A maker of both cars and bikes has one brand for each."
      emptyMessage="Add a brand first, or import variants from a spreadsheet."
      createLabel="New brand"
      sort={{field: 'name', order: 'ASC'}}
      filters={[searchFilter, vehicleTypeFilter]}>
      <Column
        source="name"
        render={brand => (
          <RecordSummary
            title={brand.name}
            photoUrl={brand.logoUrl ?? undefined}
            to={brand.id}
          />
        )}
      />
      <Column
        source="vehicleType"
        label="Type"
        render={brand => VEHICLE_TYPE_LABELS[brand.vehicleType]}
      />
      <Column
        align="right"
        render={brand => (
          <Link
            component={RouterLink}
            to={getFilteredListPath('models', {brandId: brand.id})}>
            See models
          </Link>
        )}
      />
    </ListPage>
  );
}
