import type {ReactElement} from 'react';
import {SearchInput, SelectInput} from 'react-admin';
import {VEHICLE_TYPE_LABELS} from '../../labels';
import {RecordSelect} from '../forms/RecordSelect';
import {toChoices} from '../forms/toChoices';

export const searchFilter = <SearchInput source="q" alwaysOn />;

export const brandFilter = (
  <RecordSelect source="brandId" label="Brand" reference="brands" alwaysOn />
);

export const vehicleTypeFilter = createSelectFilter(
  'vehicleType',
  'Type',
  VEHICLE_TYPE_LABELS,
);

export function createSelectFilter(
  source: string,
  label: string,
  labels: Record<string, string>,
): ReactElement {
  return (
    <SelectInput
      source={source}
      label={label}
      choices={toChoices(labels)}
      emptyText="All"
      alwaysOn
    />
  );
}
