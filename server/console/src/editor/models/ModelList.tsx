import type {Schemas} from '../../api/apiTypes';
import {StatusChip} from '../../components/StatusChip';
import {formatDate, formatRupees} from '../../format';
import {
  brandFilter,
  createSelectFilter,
  searchFilter,
  vehicleTypeFilter,
} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';
import {BODY_TYPE_LABELS, MODEL_STATUS_LABELS} from './modelLabels';

const Column = ListColumn<Schemas['StaffModel']>;

export function ModelList() {
  return (
    <ListPage
      title="Models"
      description="The cars and bikes that people research in the app."
      emptyMessage="Add a model, or import variants from a spreadsheet."
      createLabel="New model"
      sort={{field: 'brandName', order: 'ASC'}}
      filters={[
        searchFilter,
        brandFilter,
        vehicleTypeFilter,
        createSelectFilter('status', 'Status', MODEL_STATUS_LABELS),
      ]}
      rowClick="edit">
      <Column
        source="brandName"
        label="Model"
        render={model => (
          <RecordSummary
            title={`${model.brandName} ${model.name}`}
            subtitle={BODY_TYPE_LABELS[model.vehicleType][model.bodyType]}
            photoUrl={model.coverUrl}
            to={model.id}
          />
        )}
      />
      <Column
        source="priceMin"
        label="From"
        align="right"
        render={({priceMin}) => (priceMin ? formatRupees(priceMin) : '–')}
      />
      <Column
        source="variantCount"
        label="Variants"
        align="right"
        disableSort
      />
      <Column
        source="editorRating"
        label="Rating"
        align="right"
        render={model => model.editorRating?.toFixed(1) ?? '–'}
      />
      <Column
        source="status"
        render={model => <StatusChip status={model.status} />}
      />
      <Column
        source="updatedAt"
        label="Updated"
        render={model => formatDate(model.updatedAt)}
      />
    </ListPage>
  );
}
