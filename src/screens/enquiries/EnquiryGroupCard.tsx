import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {EnquiryRow} from './EnquiryRow';
import type {EnquiryGroup} from './groupEnquiries';
import {ListingSummaryRow} from './ListingSummaryRow';

interface EnquiryGroupCardProps {
  group: EnquiryGroup;
  selectedId: string | undefined;
  onPress: (enquiryId: string) => void;
}

export function EnquiryGroupCard({
  group: {ownListing, enquiries},
  selectedId,
  onPress,
}: EnquiryGroupCardProps) {
  const isCompact = useIsCompactList();
  return (
    <Card padding={0}>
      {ownListing && (
        <View accessible role="heading" style={styles.header}>
          <ListingSummaryRow listing={ownListing} hasPhoto={!isCompact} />
        </View>
      )}
      {enquiries.map(enquiry => (
        <EnquiryRow
          key={enquiry.id}
          enquiry={enquiry}
          isSelected={enquiry.id === selectedId}
          isCompact={isCompact}
          onPress={() => onPress(enquiry.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceRaised,
  },
});
