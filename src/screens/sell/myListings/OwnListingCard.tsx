import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import {spacing} from '../../../theme/metrics';
import {
  OwnListingActions,
  type OwnListingActionsProps,
} from './OwnListingActions';
import {OwnListingActivity} from './OwnListingActivity';
import {OwnListingSummary} from './OwnListingSummary';

interface OwnListingCardProps extends OwnListingActionsProps {
  isSelected: boolean;
  /** Omits the status note and the actions, which the detail pane then shows. */
  isCompact: boolean;
  onOpen: (listingId: string) => void;
}

export function OwnListingCard({
  listing,
  isSelected,
  isCompact,
  onOpen,
  onAction,
}: OwnListingCardProps) {
  return (
    <Card padding={spacing.sm} isSelected={isSelected}>
      <Touchable aria-selected={isSelected} onPress={() => onOpen(listing.id)}>
        <OwnListingSummary listing={listing} isNarrow={isCompact} />
      </Touchable>
      <OwnListingActivity listing={listing} isCompact={isCompact} />
      {/* The key resets a pending button when the list recycles this card. */}
      {!isCompact && (
        <OwnListingActions
          key={listing.id}
          listing={listing}
          onAction={onAction}
        />
      )}
    </Card>
  );
}
