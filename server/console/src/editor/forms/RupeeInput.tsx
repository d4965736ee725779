import {InputAdornment, TextField} from '@mui/material';
import {useState} from 'react';
import {InputHelperText, useInput, type Validator} from 'react-admin';
import {parsePrice} from '../../../../src/imports/csv/parseNumbers';
import {formatNumber} from '../../format';

interface RupeeInputProps {
  source: string;
  label: string;
  validate: Validator[];
  defaultValue?: number;
}

/** Accepts what the CSV import accepts, such as `5,49,000` or `5.49 lakh`. */
export function RupeeInput({label, validate, ...inputProps}: RupeeInputProps) {
  const {id, field, fieldState, isRequired} = useInput({
    ...inputProps,
    validate: [validateAmount, ...validate],
  });
  const [typedText, setTypedText] = useState<string>();
  const storedText =
    typeof field.value === 'number' ? formatNumber(field.value) : field.value;
  return (
    <TextField
      id={id}
      label={label}
      required={isRequired}
      inputRef={field.ref}
      value={typedText ?? storedText}
      onChange={({target: {value: text}}) => {
        setTypedText(text);
        field.onChange(parsePrice(text.trim()) ?? text.trim());
      }}
      onBlur={() => {
        setTypedText(undefined);
        field.onBlur();
      }}
      error={fieldState.invalid}
      helperText={<InputHelperText error={fieldState.error?.message} />}
      slotProps={{
        input: {
          startAdornment: <InputAdornment position="start">₹</InputAdornment>,
        },
      }}
    />
  );
}

/** Text that is no amount stays in the form as a string. */
function validateAmount(value: unknown): string | undefined {
  return value && typeof value === 'string'
    ? 'Enter an amount such as 5,49,000 or 5.49 lakh'
    : undefined;
}
