import {FormHelperText} from '@mui/material';
import {InputHelperText} from 'react-admin';
import type {FieldError} from 'react-hook-form';

export function InputError({error}: {error: FieldError | undefined}) {
  return (
    error && (
      <FormHelperText error>
        <InputHelperText error={error.message} />
      </FormHelperText>
    )
  );
}
