import DoneAllIcon from '@mui/icons-material/DoneAll';
import {Button, Card} from '@mui/material';
import {useState} from 'react';
import {useGetList} from 'react-admin';
import {Link} from 'react-router-dom';
import type {Schemas} from '../../api/apiTypes';
import {EmptyState} from '../../components/EmptyState';
import {QueryContent} from '../../components/QueryContent';
import {formatTotal} from '../data/formatTotal';
import {PageHeader} from '../layout/PageHeader';
import {ListingReview} from './ListingReview';
import {ShortcutButton} from './ShortcutButton';

export function ModerationQueue() {
  const [index, setIndex] = useState(0);
  const query = useGetList<Schemas['StaffListingSummary']>(
    'listings',
    {filter: {status: 'pending'}, pagination: {page: index + 1, perPage: 1}},
    // A cached page could name a listing that has been decided since.
    {gcTime: 0},
  );
  const {total} = query;
  if (total !== undefined && index > 0 && index >= total) {
    setIndex(0);
  }
  return (
    <>
      <PageHeader
        title="Moderation"
        description={
          query.data?.length
            ? `${index + 1} of ${formatTotal(total)} waiting, oldest first`
            : 'New and edited listings wait here.'
        }>
        <ShortcutButton
          shortcutKey="k"
          disabled={index === 0}
          onClick={() => setIndex(index - 1)}>
          Previous
        </ShortcutButton>
        <ShortcutButton
          shortcutKey="j"
          disabled={!query.data || index + 1 >= (total ?? Infinity)}
          onClick={() => setIndex(index + 1)}>
          Skip
        </ShortcutButton>
      </PageHeader>
      <QueryContent query={query}>
        {([listing]) =>
          listing ? (
            <ListingReview key={listing.id} listingId={listing.id} />
          ) : (
            <Card>
              <EmptyState
                icon={<DoneAllIcon />}
                title="The queue is empty"
                message="Every listing has been reviewed."
                action={
                  <Button component={Link} to="/listings" variant="outlined">
                    See all listings
                  </Button>
                }
              />
            </Card>
          )
        }
      </QueryContent>
    </>
  );
}
