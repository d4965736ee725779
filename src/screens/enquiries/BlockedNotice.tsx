import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {BottomActionBar} from '../../components/BottomActionBar';
import {Button} from '../../components/Button';
import {useIsOffline} from '../../hooks/useIsOffline';
import {spacing} from '../../theme/metrics';
import {useEnquiryBlock} from './useEnquiryBlock';

interface BlockedNoticeProps {
  enquiry: Schemas['Enquiry'];
  name: string;
}

/** Replaces the composer of a blocked enquiry. */
export function BlockedNotice({enquiry, name}: BlockedNoticeProps) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  const setBlock = useEnquiryBlock();
  return (
    <BottomActionBar>
      <View style={styles.notice}>
        <AppText role="alert" color="textSecondary" style={styles.text}>
          {enquiry.isBlockedByCaller
            ? t('enquiries.blockedByUser', {name})
            : t('enquiries.blockedByOtherParty')}
        </AppText>
        {enquiry.isBlockedByCaller && (
          <Button
            label={t('enquiries.unblock')}
            variant="outline"
            size="small"
            isDisabled={isOffline}
            onPress={() => setBlock(enquiry.id, false)}
          />
        )}
      </View>
    </BottomActionBar>
  );
}

const styles = StyleSheet.create({
  notice: {gap: spacing.sm},
  text: {textAlign: 'center'},
});
