import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import ArrowForwardIcon from '@mui/icons-material/ArrowForward';
import DeleteIcon from '@mui/icons-material/Delete';
import {Box, IconButton, Stack, TextField, Typography} from '@mui/material';
import {useInput} from 'react-admin';
import {useFormContext} from 'react-hook-form';
import type {Schemas} from '../../api/apiTypes';
import {PHOTO_MIME_TYPES, uploadPhoto} from '../data/uploads';
import {InputError} from '../forms/InputError';
import {UploadButton} from '../forms/UploadButton';
import {Photo} from '../lists/Photo';

type ModelPhoto = Schemas['StaffModel']['photos'][number];

export function PhotosInput() {
  const {getValues} = useFormContext();
  const {field, fieldState} = useInput({source: 'photos', defaultValue: []});
  const photos: ModelPhoto[] = field.value || [];

  async function addPhoto(file: File): Promise<void> {
    const photo = await uploadPhoto(file);
    // `photos` is stale after the upload, and after the previous file's.
    field.onChange([...(getValues('photos') ?? []), {...photo, credit: null}]);
  }

  function movePhoto(photo: ModelPhoto, newIndex: number): void {
    field.onChange(
      photos.filter(other => other !== photo).toSpliced(newIndex, 0, photo),
    );
  }

  return (
    <>
      <Box
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fill, minmax(200px, 1fr))',
          columnGap: 2,
        }}>
        {photos.map((photo, index) => (
          <Box
            key={photo.url}
            role="group"
            aria-label={`Photo ${index + 1}`}
            sx={{mb: 2}}>
            <Photo url={photo.url} width="100%" alt={`Photo ${index + 1}`} />
            <Stack direction="row" sx={{alignItems: 'center', my: 0.5}}>
              <Typography variant="body2" sx={{flex: 1, fontWeight: 600}}>
                {index === 0 ? 'Cover' : `Photo ${index + 1}`}
              </Typography>
              <IconButton
                aria-label="Move earlier"
                disabled={index === 0}
                onClick={() => movePhoto(photo, index - 1)}>
                <ArrowBackIcon fontSize="small" />
              </IconButton>
              <IconButton
                aria-label="Move later"
                disabled={index === photos.length - 1}
                onClick={() => movePhoto(photo, index + 1)}>
                <ArrowForwardIcon fontSize="small" />
              </IconButton>
              <IconButton
                aria-label="Remove photo"
                onClick={() => field.onChange(photos.toSpliced(index, 1))}>
                <DeleteIcon fontSize="small" />
              </IconButton>
            </Stack>
            <TextField
              label="Credit"
              value={photo.credit ?? ''}
              onChange={event =>
                field.onChange(
                  photos.with(index, {...photo, credit: event.target.value}),
                )
              }
            />
          </Box>
        ))}
      </Box>
      <UploadButton
        label="Add photos"
        accept={PHOTO_MIME_TYPES}
        multiple
        onFile={addPhoto}
      />
      <InputError error={fieldState.error} />
    </>
  );
}
