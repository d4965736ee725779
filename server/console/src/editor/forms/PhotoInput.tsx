import {Button, Stack} from '@mui/material';
import {useInput, type InputProps} from 'react-admin';
import {PHOTO_MIME_TYPES, uploadPhoto} from '../data/uploads';
import {Photo} from '../lists/Photo';
import {InputError} from './InputError';
import {UploadButton} from './UploadButton';

interface PhotoInputProps extends Pick<InputProps, 'source' | 'validate'> {
  noun: string;
}

/** Holds the URL of one uploaded photo. */
export function PhotoInput({noun, ...inputProps}: PhotoInputProps) {
  const {field, fieldState, isRequired} = useInput(inputProps);
  return (
    <>
      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 2}}>
        <Photo url={field.value} width={200} alt={`The ${noun}`} />
        <UploadButton
          label={`${field.value ? 'Replace' : 'Upload'} ${noun}`}
          accept={PHOTO_MIME_TYPES}
          onFile={async file => field.onChange((await uploadPhoto(file)).url)}
        />
        {field.value && !isRequired && (
          <Button color="error" onClick={() => field.onChange(null)}>
            Remove
          </Button>
        )}
      </Stack>
      <InputError error={fieldState.error} />
    </>
  );
}
