import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {Card} from '../../components/Card';
import {createListingSnapshot} from '../../domain/vehicleSnapshot';
import {spacing} from '../../theme/metrics';
import {ShortlistButton} from '../shortlist/ShortlistButton';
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
    <View>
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
      {!isCompact && (
        <ShortlistButton
          vehicle={createListingSnapshot(listing)}
          variant="overlay"
          style={styles.shortlistButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  shortlistButton: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
