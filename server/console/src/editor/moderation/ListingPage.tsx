import {useParams} from 'react-router-dom';
import {BackToListButton} from '../forms/BackToListButton';
import {PageHeader} from '../layout/PageHeader';
import {ListingReview} from './ListingReview';

export function ListingPage() {
  const listingId = useParams().id!;
  return (
    <>
      <PageHeader title="Listing">
        <BackToListButton />
      </PageHeader>
      <ListingReview key={listingId} listingId={listingId} />
    </>
  );
}
