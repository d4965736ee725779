import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {Button} from '../../components/Button';
import {CallButton} from '../../components/CallButton';
import {DirectionsButton} from '../../components/DirectionsButton';
import {OfflineNotice} from '../../components/OfflineNotice';
import {useRequireSignIn} from '../../features/signIn/useRequireSignIn';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme/metrics';

interface DealerActionsProps {
  dealer: Schemas['Dealer'];
  /** Prefills the booking form. */
  modelId?: string;
}

export function DealerActions({dealer, modelId}: DealerActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const requireSignIn = useRequireSignIn();

  async function openEnquiry(): Promise<void> {
    if (await requireSignIn()) {
      navigation.navigate('Enquiry', {dealerId: dealer.id});
    }
  }

  return (
    <View style={styles.actions}>
      <View style={styles.contactButtons}>
        <CallButton phone={dealer.phone} style={styles.contactButton} />
        <DirectionsButton dealer={dealer} style={styles.contactButton} />
        <Button
          label={t('dealers.enquire')}
          size="small"
          isDisabled={isOffline}
          onPress={openEnquiry}
          style={styles.contactButton}
        />
      </View>
      <Button
        label={t('dealers.bookTestDrive')}
        variant="outline"
        size="small"
        isDisabled={isOffline}
        onPress={() =>
          navigation.navigate('BookTestDrive', {dealerId: dealer.id, modelId})
        }
      />
      <OfflineNotice message={t('dealers.offlineNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.md},
  contactButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  contactButton: {flexGrow: 1},
});
