import {
  CheckboxGroupInput,
  DateInput,
  NumberInput,
  required,
  SelectInput,
  TextInput,
} from 'react-admin';
import {limits} from '../../generated/limits';
import {FUEL_LABELS, VEHICLE_TYPE_LABELS} from '../../labels';
import {STATE_LABELS} from '../data/places';
import {ChoiceInput} from '../forms/ChoiceInput';
import {createValidators} from '../forms/createValidators';
import {InputRow} from '../forms/InputRow';
import {RupeeInput} from '../forms/RupeeInput';
import {toChoices} from '../forms/toChoices';
import {Section} from '../layout/Section';
import {
  BAND_MEASURE_LABELS,
  CHARGE_TYPE_LABELS,
  CONFIDENCE_LABELS,
  RATE_BASE_LABELS,
} from './chargeRuleLabels';

const ruleLimits = limits.CreateChargeRuleRequest;

export function ChargeRuleInputs() {
  return (
    <>
      <Section
        title="Applies to"
        description="A state’s rule beats an all-India one; then the later start date wins.">
        <InputRow>
          <ChoiceInput
            source="chargeType"
            label="Charge"
            labels={CHARGE_TYPE_LABELS}
          />
          <SelectInput
            source="stateCode"
            label="State"
            choices={toChoices(STATE_LABELS)}
            emptyText="All India"
          />
          <SelectInput
            source="insuranceZone"
            choices={toChoices({A: 'Zone A', B: 'Zone B'})}
            emptyText="Both zones"
          />
          <ChoiceInput
            source="vehicleType"
            labels={VEHICLE_TYPE_LABELS}
            defaultValue="car"
          />
        </InputRow>
        <CheckboxGroupInput
          source="fuels"
          choices={toChoices(FUEL_LABELS)}
          validate={required()}
          margin="none"
        />
        <InputRow>
          <ChoiceInput
            source="bandMeasure"
            label="Band by"
            labels={BAND_MEASURE_LABELS}
            defaultValue="exShowroomPrice"
          />
          <NumberInput
            source="lowerBound"
            label="Over"
            helperText="Empty for no lower limit"
            validate={createValidators(ruleLimits.lowerBound)}
          />
          <NumberInput
            source="upperBound"
            label="Up to and including"
            helperText="Empty for no upper limit"
            validate={createValidators(ruleLimits.upperBound)}
          />
        </InputRow>
      </Section>
      <Section
        title="Amount"
        description="The percentage plus the fixed amount, kept within the minimum and maximum.">
        <InputRow>
          <NumberInput
            source="ratePercent"
            label="Rate (%)"
            defaultValue={0}
            validate={[required(), ...createValidators(ruleLimits.ratePercent)]}
          />
          <ChoiceInput
            source="rateBase"
            label="Of"
            labels={RATE_BASE_LABELS}
            defaultValue="exShowroomPrice"
          />
          <RupeeInput
            source="flatAmount"
            label="Fixed amount"
            defaultValue={0}
            validate={[required(), ...createValidators(ruleLimits.flatAmount)]}
          />
        </InputRow>
        <InputRow>
          <RupeeInput
            source="minAmount"
            label="Minimum"
            validate={createValidators(ruleLimits.minAmount)}
          />
          <RupeeInput
            source="maxAmount"
            label="Maximum"
            validate={createValidators(ruleLimits.maxAmount)}
          />
        </InputRow>
      </Section>
      <Section
        title="Dates and source"
        description="A second-hand or unverified rule makes its line of a quote approximate.">
        <InputRow>
          <DateInput source="effectiveFrom" label="First day" />
          <DateInput source="effectiveTo" label="Last day" />
          <ChoiceInput source="confidence" labels={CONFIDENCE_LABELS} />
          <DateInput source="checkedOn" validate={required()} />
        </InputRow>
        <TextInput
          source="source"
          multiline
          helperText="The notification, or the address of the page"
          validate={createValidators(ruleLimits.source)}
        />
      </Section>
    </>
  );
}
