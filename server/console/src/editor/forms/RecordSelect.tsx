import {
  AutocompleteArrayInput,
  AutocompleteInput,
  ReferenceArrayInput,
  ReferenceInput,
  type InputProps,
} from 'react-admin';

interface RecordSelectProps extends Pick<
  InputProps,
  'source' | 'label' | 'validate' | 'helperText' | 'alwaysOn'
> {
  reference: 'brands' | 'models' | 'dealers' | 'users';
  filter?: object;
  multiple?: boolean;
  autoFocus?: boolean;
}

/** Searches another resource on the server, and holds the chosen id or ids. */
export function RecordSelect({
  source,
  reference,
  filter,
  multiple,
  autoFocus,
  label,
  validate,
  helperText,
}: RecordSelectProps) {
  const sort = {
    field: reference === 'users' ? 'displayName' : 'name',
    order: 'ASC',
  } as const;
  const referenceProps = {source, reference, filter, sort};
  const inputProps = {
    label,
    validate,
    helperText,
    noOptionsText: `No ${reference} found`,
    TextFieldProps: {autoFocus},
    // Some makers, such as Honda, are both a car brand and a bike brand.
    optionText: reference === 'brands' ? formatBrand : undefined,
  };
  return multiple ? (
    <ReferenceArrayInput {...referenceProps}>
      <AutocompleteArrayInput {...inputProps} />
    </ReferenceArrayInput>
  ) : (
    <ReferenceInput {...referenceProps}>
      <AutocompleteInput {...inputProps} />
    </ReferenceInput>
  );
}

function formatBrand(brand: {name: string; vehicleType: string}): string {
  return `${brand.name} (${brand.vehicleType}s)`;
}
