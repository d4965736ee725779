import {memo} from 'react';
import type {Schemas} from '../../api/apiTypes';
import {Card} from '../../components/Card';
import {ListingCardContent} from './ListingCardContent';
import {ListingRowContent} from './ListingRowContent';

interface ListingCardProps {
  listing: Schemas['ListingSummary'];
  /** Must be stable, or every poll re-renders the card. */
  onPress: (listingId: string) => void;
  isSelected?: boolean;
  /** A row with a thumbnail, in place of the full-width photo. */
  isCompact?: boolean;
}

export const ListingCard = memo(function ListingCard({
  listing,
  onPress,
  isSelected,
  isCompact = false,
}: ListingCardProps) {
  return (
    <Card
      onPress={() => onPress(listing.id)}
      isSelected={isSelected}
      padding={0}>
      {isCompact ? (
        <ListingRowContent listing={listing} />
      ) : (
        <ListingCardContent listing={listing} />
      )}
    </Card>
  );
});
