import {TextInput} from 'react-admin';
import {limits} from '../../generated/limits';
import {VEHICLE_TYPE_LABELS} from '../../labels';
import {ChoiceInput} from '../forms/ChoiceInput';
import {createValidators} from '../forms/createValidators';
import {InputRow} from '../forms/InputRow';
import {PhotoInput} from '../forms/PhotoInput';
import {Section} from '../layout/Section';

export function BrandInputs() {
  return (
    <Section title="Brand">
      <InputRow>
        <TextInput
          source="name"
          validate={createValidators(limits.CreateBrandRequest.name)}
        />
        <ChoiceInput
          source="vehicleType"
          labels={VEHICLE_TYPE_LABELS}
          defaultValue="car"
        />
      </InputRow>
      <PhotoInput source="logoUrl" noun="logo" />
    </Section>
  );
}
