import {NumberInput, required, TextInput} from 'react-admin';
import {limits} from '../../generated/limits';
import {FUEL_LABELS, TRANSMISSION_LABELS} from '../../labels';
import {ChoiceInput} from '../forms/ChoiceInput';
import {createValidators} from '../forms/createValidators';
import {InputRow} from '../forms/InputRow';
import {RecordSelect} from '../forms/RecordSelect';
import {RowsInput} from '../forms/RowsInput';
import {RupeeInput} from '../forms/RupeeInput';
import {Section} from '../layout/Section';

const variantLimits = limits.CreateVariantRequest;

const FIGURES = [
  {source: 'engineCc', label: 'Engine (cc)'},
  {source: 'motorKw', label: 'Motor (kW)'},
  {source: 'lengthMm', label: 'Length (mm)'},
  {source: 'seatCount', label: 'Seats'},
  {source: 'mileageKmpl', label: 'Mileage (km/l)'},
  {source: 'rangeKm', label: 'Range (km)'},
] as const;

const NEW_SPEC = {label: '', value: '', unit: ''};

export function VariantInputs() {
  return (
    <>
      <Section title="Basics">
        <InputRow>
          <RecordSelect
            source="modelId"
            label="Model"
            reference="models"
            validate={required()}
          />
          <TextInput
            source="name"
            validate={createValidators(variantLimits.name)}
          />
        </InputRow>
        <InputRow>
          <ChoiceInput
            source="fuel"
            labels={FUEL_LABELS}
            defaultValue="petrol"
          />
          <ChoiceInput
            source="transmission"
            labels={TRANSMISSION_LABELS}
            defaultValue="manual"
          />
          <RupeeInput
            source="exShowroomPrice"
            label="Ex-showroom price"
            validate={[
              required(),
              ...createValidators(variantLimits.exShowroomPrice),
            ]}
          />
        </InputRow>
      </Section>
      <Section
        title="Key figures"
        description="Engine, motor and length decide taxes and insurance in the on-road price.">
        <InputRow
          sx={{gridTemplateColumns: 'repeat(auto-fit, minmax(140px, 1fr))'}}>
          {FIGURES.map(({source, label}) => (
            <NumberInput
              key={source}
              source={source}
              label={label}
              validate={createValidators(variantLimits[source])}
            />
          ))}
        </InputRow>
      </Section>
      <Section
        title="Specifications"
        description="Shown in this order. Compare lines up rows with the same group and label.">
        <RowsInput
          source="specGroups"
          addLabel="Add a group"
          newRow={{name: '', specs: [NEW_SPEC]}}>
          <TextInput
            source="name"
            label="Group"
            validate={required()}
            helperText={false}
            sx={{maxWidth: 320, '& input': {fontWeight: 600}}}
          />
          <RowsInput
            source="specs"
            addLabel="Add a specification"
            newRow={NEW_SPEC}
            inline>
            <TextInput
              source="label"
              validate={required()}
              helperText={false}
            />
            <TextInput
              source="value"
              validate={required()}
              helperText={false}
            />
            <TextInput source="unit" helperText={false} sx={{maxWidth: 130}} />
          </RowsInput>
        </RowsInput>
      </Section>
    </>
  );
}
