import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {TextLink} from '../../../components/TextLink';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../theme/metrics';
import {ReportSheet, type ReportTarget} from '../../reports/ReportSheet';
import {useRequireSignIn} from '../../signIn/useRequireSignIn';
import type {ListingProps} from './ListingProps';

export function SellerRow({listing}: ListingProps) {
  const {t} = useTranslation();
  const {formatMonthYear} = useFormat();
  const requireSignIn = useRequireSignIn();
  const [reportTarget, setReportTarget] = useState<ReportTarget>();
  const {displayName, memberSince} = listing.seller;

  async function openReport(): Promise<void> {
    if (await requireSignIn()) {
      setReportTarget({targetType: 'listing', targetId: listing.id});
    }
  }

  return (
    <View style={styles.row}>
      <Avatar name={displayName} />
      <View accessible style={styles.text}>
        <AppText weight="semiBold" numberOfLines={1}>
          {displayName || t('listings.detail.unnamedSeller')}
        </AppText>
        <AppText variant="caption" color="success">
          {t('listings.detail.phoneVerified')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('listings.detail.memberSince', {
            month: formatMonthYear(memberSince),
          })}
        </AppText>
      </View>
      {!listing.isOwner && (
        <TextLink
          icon="flag"
          variant="caption"
          color="textSecondary"
          label={t('reports.report')}
          onPress={openReport}
        />
      )}
      <ReportSheet
        target={reportTarget}
        onClose={() => setReportTarget(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
