import {TextInput} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';
import {limits} from '../../generated/limits';
import {createValidators} from '../forms/createValidators';
import {InputRow} from '../forms/InputRow';
import {Section} from '../layout/Section';

const settingsLimits = limits.UpdateSettingsRequest;

const LEGAL_DOCUMENTS = [
  {name: 'disclaimer', title: 'Disclaimer'},
  {name: 'terms', title: 'Terms'},
  {name: 'privacy', title: 'Privacy policy'},
] as const;

export function SettingsInputs({
  defaultTexts,
}: Pick<Schemas['StaffSettings'], 'defaultTexts'>) {
  return (
    <>
      <Section
        title="Helpline"
        description="The app hides an option until its number is set.">
        <InputRow>
          <TextInput
            source="helplinePhone"
            label="Helpline number"
            type="tel"
          />
          <TextInput
            source="helplineHours"
            validate={createValidators(settingsLimits.helplineHours)}
          />
          <TextInput
            source="messagingPhone"
            label="WhatsApp number"
            type="tel"
          />
        </InputRow>
        <TextInput
          source="grievanceContact"
          multiline
          helperText="The grievance officer’s name and how to reach them"
          validate={createValidators(settingsLimits.grievanceContact)}
        />
      </Section>
      {LEGAL_DOCUMENTS.map(({name, title}) => (
        <Section
          key={name}
          title={title}
          description="Pahiya’s standard text applies until you change it. A line that starts with # is a heading.">
          <InputRow>
            <LegalTextInput
              source={name}
              label="English"
              defaultText={defaultTexts.en[name]}
            />
            <LegalTextInput
              source={`${name}Hindi`}
              label="Hindi"
              defaultText={defaultTexts.hi[name]}
            />
          </InputRow>
        </Section>
      ))}
    </>
  );
}

interface LegalTextInputProps {
  source: string;
  label: string;
  defaultText: string;
}

/** The stored value is null while the default applies, and the server stores a blank as null. */
function LegalTextInput({defaultText, ...inputProps}: LegalTextInputProps) {
  return (
    <TextInput
      {...inputProps}
      multiline
      rows={8}
      format={(text: string | null) => text ?? defaultText}
      parse={(text: string) => text}
      helperText="Save it empty to go back to the standard text"
    />
  );
}
