import {
  DateInput,
  NumberInput,
  required,
  TextInput,
  useGetOne,
} from 'react-admin';
import {useWatch} from 'react-hook-form';
import type {Schemas} from '../../api/apiTypes';
import {limits} from '../../generated/limits';
import {ChoiceInput} from '../forms/ChoiceInput';
import {createValidators} from '../forms/createValidators';
import {InputRow} from '../forms/InputRow';
import {RecordSelect} from '../forms/RecordSelect';
import {RupeeInput} from '../forms/RupeeInput';
import {Section} from '../layout/Section';
import {BrochureInput} from './BrochureInput';
import {ColoursInput} from './ColoursInput';
import {BODY_TYPE_LABELS, MODEL_STATUS_LABELS} from './modelLabels';
import {ModelVariants} from './ModelVariants';
import {PhotosInput} from './PhotosInput';

const modelLimits = limits.CreateModelRequest;

export function ModelInputs() {
  const [brandId, status] = useWatch({name: ['brandId', 'status']});
  const {data: brand} = useGetOne<Schemas['StaffBrand']>(
    'brands',
    {id: brandId},
    {enabled: Boolean(brandId)},
  );
  const bodyTypeLabels = brand
    ? BODY_TYPE_LABELS[brand.vehicleType]
    : {...BODY_TYPE_LABELS.car, ...BODY_TYPE_LABELS.bike};
  return (
    <>
      <Section title="Basics">
        <InputRow>
          <RecordSelect
            source="brandId"
            label="Brand"
            reference="brands"
            validate={required()}
          />
          <TextInput
            source="name"
            validate={createValidators(modelLimits.name)}
          />
          <ChoiceInput source="bodyType" labels={bodyTypeLabels} />
          <ChoiceInput
            source="status"
            label="Launch status"
            labels={MODEL_STATUS_LABELS}
            defaultValue="launched"
          />
        </InputRow>
        {status === 'upcoming' && (
          <InputRow>
            <DateInput source="expectedLaunch" />
            <RupeeInput
              source="expectedPriceMin"
              label="Expected price from"
              validate={createValidators(modelLimits.expectedPriceMin)}
            />
            <RupeeInput
              source="expectedPriceMax"
              label="Expected price up to"
              validate={createValidators(modelLimits.expectedPriceMax)}
            />
          </InputRow>
        )}
      </Section>
      <Section
        title="Photos"
        description="The first photo is the cover. A credit is shown in the gallery.">
        <PhotosInput />
      </Section>
      <ModelVariants />
      <Section
        title="Colours"
        description="In the app, a colour with a photo moves the gallery to it.">
        <ColoursInput />
      </Section>
      <Section title="Our review">
        <NumberInput
          source="editorRating"
          label="Rating out of 10"
          step={0.1}
          sx={{maxWidth: 200}}
          validate={createValidators(modelLimits.editorRating)}
        />
        <TextInput
          source="editorVerdict"
          label="Verdict"
          multiline
          minRows={3}
          validate={createValidators(modelLimits.editorVerdict)}
        />
        <InputRow>
          {(['pros', 'cons'] as const).map(source => (
            <TextInput
              key={source}
              source={source}
              multiline
              minRows={3}
              defaultValue={[]}
              format={(lines?: string[]) => lines?.join('\n') ?? ''}
              parse={(text: string) => text.split('\n')}
              helperText={`One on each line, at most ${modelLimits[source].maxItems}`}
            />
          ))}
        </InputRow>
      </Section>
      <Section
        title="Brochure"
        description="A PDF that people can read and save in the app.">
        <BrochureInput />
      </Section>
    </>
  );
}
