import {Box} from '@mui/material';
import {useGetOne} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';
import {QueryContent} from '../../components/QueryContent';
import {UserText} from '../../components/UserText';
import {Section} from '../layout/Section';
import {ListingFacts} from './ListingFacts';
import {ListingFlags} from './ListingFlags';
import {ListingPhotos} from './ListingPhotos';
import {ModerationActions} from './ModerationActions';
import {SellerHistory} from './SellerHistory';

type Listing = Schemas['StaffListing'];

export function ListingReview({listingId}: {listingId: string}) {
  // The meta keeps this entry apart from the summaries that lists put in the cache.
  const query = useGetOne<Listing>(
    'listings',
    {id: listingId, meta: {isDetail: true}},
    {gcTime: 0},
  );
  return (
    <QueryContent query={query}>
      {listing => (
        <>
          <ListingFlags listing={listing} />
          <Box
            sx={{
              display: 'grid',
              gridTemplateColumns: {md: 'minmax(0, 3fr) minmax(0, 2fr)'},
              columnGap: 2,
            }}>
            <div>
              <ListingPhotos
                key={listing.version}
                photoUrls={listing.photoUrls}
              />
              <Section title="Description">
                <UserText>
                  {listing.description || 'The seller wrote no description.'}
                </UserText>
              </Section>
            </div>
            <div>
              <ListingFacts listing={listing} />
              <SellerHistory listing={listing} />
            </div>
          </Box>
          <ModerationActions listing={listing} />
        </>
      )}
    </QueryContent>
  );
}
