import type {Schemas} from '../../api/apiTypes';
import {formatRupees} from '../../format';
import {FUEL_LABELS, TRANSMISSION_LABELS} from '../../labels';
import {RecordSelect} from '../forms/RecordSelect';
import {brandFilter, createSelectFilter, searchFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';

const Column = ListColumn<Schemas['StaffVariant']>;

export function VariantList() {
  return (
    <ListPage
      title="Variants"
      description="Prices and specifications. To change many at once, use Import."
      emptyMessage="Add a variant to a model, or import a spreadsheet."
      createLabel="New variant"
      sort={{field: 'modelName', order: 'ASC'}}
      filters={[
        searchFilter,
        brandFilter,
        <RecordSelect
          source="modelId"
          label="Model"
          reference="models"
          alwaysOn
        />,
        createSelectFilter('fuel', 'Fuel', FUEL_LABELS),
      ]}
      rowClick="edit">
      <Column
        source="name"
        label="Variant"
        render={variant => (
          <RecordSummary title={variant.name} to={variant.id} />
        )}
      />
      <Column source="brandName" label="Brand" />
      <Column source="modelName" label="Model" />
      <Column source="fuel" render={variant => FUEL_LABELS[variant.fuel]} />
      <Column
        source="transmission"
        render={variant => TRANSMISSION_LABELS[variant.transmission]}
      />
      <Column
        source="exShowroomPrice"
        label="Ex-showroom price"
        align="right"
        render={variant => formatRupees(variant.exShowroomPrice)}
      />
    </ListPage>
  );
}
