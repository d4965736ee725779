import type {Schemas} from '../../api/apiTypes';
import {formatDate, formatNumber, formatRupees} from '../../format';
import {FUEL_LABELS, VEHICLE_TYPE_LABELS} from '../../labels';
import {STATE_LABELS} from '../data/places';
import {createSelectFilter, vehicleTypeFilter} from '../lists/filters';
import {ListColumn} from '../lists/ListColumn';
import {ListPage} from '../lists/ListPage';
import {RecordSummary} from '../lists/RecordSummary';
import {
  CHARGE_TYPE_LABELS,
  CONFIDENCE_LABELS,
  RATE_BASE_LABELS,
} from './chargeRuleLabels';

type ChargeRule = Required<Schemas['StaffChargeRule']>;

const Column = ListColumn<ChargeRule>;

const BOUND_FORMATTERS = {
  exShowroomPrice: formatRupees,
  engineCc: (bound: number) => `${formatNumber(bound)} cc`,
  motorKw: (bound: number) => `${formatNumber(bound)} kW`,
};

export function ChargeRuleList() {
  return (
    <ListPage
      title="Taxes and fees"
      description="The rules behind every on-road price. When a rate changes, end its rule and add a new one."
      emptyMessage="Without a road tax rule, a state has no on-road price."
      createLabel="New rule"
      sort={{field: 'chargeType', order: 'ASC'}}
      filters={[
        createSelectFilter('chargeType', 'Charge', CHARGE_TYPE_LABELS),
        createSelectFilter('stateCode', 'State', STATE_LABELS),
        vehicleTypeFilter,
        createSelectFilter('fuel', 'Fuel', FUEL_LABELS),
      ]}
      rowClick="edit">
      <Column
        source="chargeType"
        label="Charge"
        render={rule => (
          <RecordSummary
            title={CHARGE_TYPE_LABELS[rule.chargeType]}
            subtitle={formatRegion(rule)}
            to={rule.id}
          />
        )}
      />
      <Column
        source="vehicleType"
        label="Vehicles"
        render={rule => (
          <RecordSummary
            title={VEHICLE_TYPE_LABELS[rule.vehicleType]}
            subtitle={rule.fuels.map(fuel => FUEL_LABELS[fuel]).join(', ')}
          />
        )}
      />
      <Column label="Band" render={formatBand} />
      <Column label="Amount" render={formatAmount} />
      <Column source="effectiveFrom" label="In force" render={formatPeriod} />
      <Column
        label="Confidence"
        render={rule => CONFIDENCE_LABELS[rule.confidence]}
      />
    </ListPage>
  );
}

function formatRegion({stateCode, insuranceZone}: ChargeRule): string {
  return (
    joinParts(
      [
        stateCode && STATE_LABELS[stateCode],
        insuranceZone && `Zone ${insuranceZone}`,
      ],
      ', ',
    ) || 'All India'
  );
}

function formatBand({bandMeasure, lowerBound, upperBound}: ChargeRule): string {
  const formatBound = BOUND_FORMATTERS[bandMeasure];
  return (
    joinParts(
      [
        lowerBound && `over ${formatBound(lowerBound)}`,
        upperBound && `up to ${formatBound(upperBound)}`,
      ],
      ', ',
    ) || 'any'
  );
}

function formatAmount({ratePercent, rateBase, flatAmount}: ChargeRule): string {
  return (
    joinParts(
      [
        ratePercent && `${ratePercent}% of ${RATE_BASE_LABELS[rateBase]}`,
        flatAmount && formatRupees(flatAmount),
      ],
      ' + ',
    ) || 'exempt'
  );
}

function formatPeriod({effectiveFrom, effectiveTo}: ChargeRule): string {
  return (
    joinParts(
      [
        effectiveFrom && `from ${formatDate(effectiveFrom)}`,
        effectiveTo && `until ${formatDate(effectiveTo)}`,
      ],
      ' ',
    ) || 'always'
  );
}

function joinParts(parts: unknown[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}
