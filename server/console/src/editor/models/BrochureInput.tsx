import PictureAsPdfIcon from '@mui/icons-material/PictureAsPdf';
import {Button, Stack} from '@mui/material';
import {useInput} from 'react-admin';
import {uploadBrochure} from '../data/uploads';
import {InputError} from '../forms/InputError';
import {UploadButton} from '../forms/UploadButton';

export function BrochureInput() {
  const {field, fieldState} = useInput({source: 'brochureUrl'});
  return (
    <>
      <Stack direction="row" spacing={2}>
        <UploadButton
          label={field.value ? 'Replace brochure' : 'Upload brochure'}
          accept="application/pdf"
          onFile={async file =>
            field.onChange((await uploadBrochure(file)).url)
          }
        />
        {field.value && (
          <>
            <Button
              href={field.value}
              target="_blank"
              startIcon={<PictureAsPdfIcon />}>
              Open brochure
            </Button>
            <Button color="error" onClick={() => field.onChange(null)}>
              Remove
            </Button>
          </>
        )}
      </Stack>
      <InputError error={fieldState.error} />
    </>
  );
}
