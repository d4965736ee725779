import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Disclaimer} from '../../../components/Disclaimer';
import {IconCircle} from '../../../components/IconCircle';
import {Sheet} from '../../../components/Sheet';
import {formatListingTitle} from '../../../domain/formatListingTitle';
import {spacing} from '../../../theme/metrics';

const CHECKLIST_ICONS = {
  payment: 'payments',
  forms: 'description',
  deliveryNote: 'draw',
  insurance: 'verified-user',
  fastag: 'toll',
} as const;

const CHECKLISTS = {
  car: ['payment', 'forms', 'deliveryNote', 'insurance', 'fastag'],
  bike: ['payment', 'forms', 'deliveryNote', 'insurance'],
} as const;

interface MarkSoldSheetProps {
  listing: Schemas['OwnListing'];
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms the sale beside an ownership-transfer checklist. Open while mounted. */
export function MarkSoldSheet({
  listing,
  onConfirm,
  onClose,
}: MarkSoldSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('sell.markSold.title')}
      footer={
        <Button label={t('sell.markSold.confirm')} onPress={onConfirm} />
      }>
      <AppText color="textSecondary">
        {t('sell.markSold.message', {title: formatListingTitle(listing)})}
      </AppText>
      <AppText role="heading" variant="cardTitle">
        {t('sell.markSold.checklistTitle')}
      </AppText>
      {CHECKLISTS[listing.vehicleType].map(item => (
        <View key={item} style={styles.item}>
          <IconCircle icon={CHECKLIST_ICONS[item]} diameter={36} />
          <AppText style={styles.itemText}>
            {t(`sell.markSold.checklist.${item}`)}
          </AppText>
        </View>
      ))}
      <Disclaimer />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  itemText: {flex: 1},
});
