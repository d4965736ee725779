import {Alert, Stack} from '@mui/material';
import type {Schemas} from '../../api/apiTypes';
import {formatRupees} from '../../format';
import {Photo} from '../lists/Photo';

export function ListingFlags({listing}: {listing: Schemas['StaffListing']}) {
  const {flags, priceEstimate} = listing;
  return (
    <Stack
      spacing={1}
      sx={{mb: 2, overflowWrap: 'anywhere', '&:empty': {display: 'none'}}}>
      {listing.rejectionReason && (
        <Alert severity="error">Rejected: {listing.rejectionReason}</Alert>
      )}
      {flags.includes('phoneNumberInDescription') && (
        <Alert severity="warning">
          The description seems to contain a phone number.
        </Alert>
      )}
      {flags.includes('unusuallyLowPrice') && priceEstimate && (
        <Alert severity="warning">
          The price is unusually low. Similar vehicles are listed at{' '}
          {formatRupees(priceEstimate.lowerBound)} to{' '}
          {formatRupees(priceEstimate.upperBound)}.
        </Alert>
      )}
      {flags.includes('reusedPhoto') && (
        <Alert severity="warning">
          Another seller has used the same photo. This seller’s is on the left.
          <Stack direction="row" sx={{flexWrap: 'wrap', gap: 3, mt: 1}}>
            {listing.reusedPhotos.map(({url, otherSellerPhotoUrl}) => (
              <Stack
                key={url + otherSellerPhotoUrl}
                direction="row"
                spacing={0.5}>
                <Photo url={url} width={110} alt="This seller’s photo" />
                <Photo
                  url={otherSellerPhotoUrl}
                  width={110}
                  alt="The other seller’s photo"
                />
              </Stack>
            ))}
          </Stack>
        </Alert>
      )}
      {listing.modelId === null && (
        <Alert severity="info">
          The seller typed the model’s name. Map it to the catalogue, so that
          buyers’ filters find it.
        </Alert>
      )}
    </Stack>
  );
}
