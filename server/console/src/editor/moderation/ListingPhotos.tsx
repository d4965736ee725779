import {Box, ButtonBase, Stack, Typography} from '@mui/material';
import {useState} from 'react';
import {Photo} from '../lists/Photo';
import {useShortcut} from './useShortcut';

export function ListingPhotos({photoUrls}: {photoUrls: string[]}) {
  const [index, setIndex] = useState(0);
  const photoCount = photoUrls.length;
  useShortcut('ArrowRight', () => setIndex((index + 1) % photoCount));
  useShortcut('ArrowLeft', () =>
    setIndex((index + photoCount - 1) % photoCount),
  );
  return (
    <Box sx={{mb: 2}}>
      <a href={photoUrls[index]} target="_blank" rel="noreferrer">
        <Box
          component="img"
          src={photoUrls[index]}
          alt={`Photo ${index + 1} of ${photoCount}`}
          sx={{
            display: 'block',
            width: '100%',
            aspectRatio: '16 / 10',
            objectFit: 'contain',
            bgcolor: 'primary.main',
            borderRadius: '15px',
          }}
        />
      </a>
      <Stack
        direction="row"
        sx={{alignItems: 'center', flexWrap: 'wrap', gap: 0.5, mt: 1}}>
        {photoUrls.map((url, photoIndex) => (
          <ButtonBase
            key={url}
            focusRipple
            aria-label={`Show photo ${photoIndex + 1}`}
            aria-current={photoIndex === index}
            onClick={() => setIndex(photoIndex)}
            sx={{
              border: 3,
              borderRadius: '13px',
              borderColor:
                photoIndex === index ? 'secondary.main' : 'transparent',
            }}>
            <Photo url={url} width={72} />
          </ButtonBase>
        ))}
        {photoCount > 1 && (
          <Typography
            variant="caption"
            color="textSecondary"
            sx={{ml: 'auto', display: {xs: 'none', sm: 'block'}}}>
            Arrow keys change the photo
          </Typography>
        )}
      </Stack>
    </Box>
  );
}
