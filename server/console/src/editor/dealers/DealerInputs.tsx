import {
  AutocompleteInput,
  BooleanInput,
  NumberInput,
  required,
  TextInput,
} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {limits} from '../../generated/limits';
import {VEHICLE_TYPE_LABELS} from '../../labels';
import {CITY_LABELS} from '../data/places';
import {ChoiceInput} from '../forms/ChoiceInput';
import {createValidators} from '../forms/createValidators';
import {InputRow} from '../forms/InputRow';
import {RecordSelect} from '../forms/RecordSelect';
import {toChoices} from '../forms/toChoices';
import {Section} from '../layout/Section';

const DEFAULT_VEHICLE_TYPE = 'car';
const dealerLimits = limits.CreateDealerRequest;
const cityChoices = toChoices(CITY_LABELS);

export function DealerInputs() {
  const vehicleType = useWatch({
    name: 'vehicleType',
    defaultValue: DEFAULT_VEHICLE_TYPE,
  });
  return (
    <>
      <Section title="Showroom">
        <InputRow>
          <TextInput
            source="name"
            validate={createValidators(dealerLimits.name)}
          />
          <ChoiceInput
            source="vehicleType"
            labels={VEHICLE_TYPE_LABELS}
            defaultValue={DEFAULT_VEHICLE_TYPE}
          />
          <RecordSelect
            source="brandIds"
            label="Brands"
            reference="brands"
            multiple
            filter={{vehicleType}}
            validate={required()}
          />
        </InputRow>
        <InputRow>
          <TextInput
            source="phone"
            label="Public phone"
            type="tel"
            helperText="A mobile number, or a landline with its STD code"
            validate={required()}
          />
          <TextInput
            source="hours"
            label="Opening hours"
            helperText="For example: Mon–Sat, 10 am – 7 pm"
            validate={createValidators(dealerLimits.hours)}
          />
        </InputRow>
      </Section>
      <Section
        title="Location"
        description="The coordinates place the pin on the app’s map.">
        <TextInput
          source="addressText"
          sx={{mb: 1}}
          label="Address"
          validate={createValidators(dealerLimits.addressText)}
        />
        <InputRow>
          <AutocompleteInput
            source="city"
            choices={cityChoices}
            validate={required()}
          />
          <NumberInput
            source="lat"
            label="Latitude"
            validate={[required(), ...createValidators(dealerLimits.lat)]}
          />
          <NumberInput
            source="lng"
            label="Longitude"
            validate={[required(), ...createValidators(dealerLimits.lng)]}
          />
        </InputRow>
      </Section>
      <Section title="Access">
        <InputRow>
          <TextInput
            source="loginPhone"
            type="tel"
            helperText="Private. Gets an SMS for each booking and enquiry, and signs in here."
          />
          <BooleanInput
            source="verified"
            helperText="Only a verified dealer appears in the app and can sign in."
          />
        </InputRow>
      </Section>
    </>
  );
}
