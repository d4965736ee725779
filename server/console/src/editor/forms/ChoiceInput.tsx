import {required, SelectInput, type SelectInputProps} from 'react-admin';
import {toChoices} from './toChoices';

interface ChoiceInputProps extends SelectInputProps {
  labels: Record<string, string>;
}

/** A required choice among the keys of `labels`. */
export function ChoiceInput({labels, ...inputProps}: ChoiceInputProps) {
  return (
    <SelectInput
      choices={toChoices(labels)}
      validate={required()}
      {...inputProps}
    />
  );
}
