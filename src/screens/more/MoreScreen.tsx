import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {MenuRow} from '../../components/MenuRow';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Screen} from '../../components/Screen';
import {AccountHeader} from '../../features/account/AccountHeader';
import {AccountMenuRows} from '../../features/account/AccountMenuRows';
import {HelplineCards} from '../../features/account/HelplineCards';
import {useUnreadCount} from '../../features/enquiries/useUnreadCount';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormat} from '../../hooks/useFormat';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useServices} from '../../hooks/useServices';
import {selectLibraryBytes} from '../../store/librarySlice';
import {useAppSelector} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';
import {LanguageRow} from './LanguageRow';
import {MenuSection} from './MenuSection';

export function MoreScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {appVersion} = useServices().device.deviceInfo;
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const unreadCount = useUnreadCount();
  const libraryBytes = useAppSelector(selectLibraryBytes);
  const {formatFileSize} = useFormat();

  return (
    <Screen excludedEdges={['bottom']}>
      {isOffline && <OfflineBanner />}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.columns}>
          <View style={styles.column}>
            <AccountHeader />
            <HelplineCards />
            <MenuSection title={t('more.activity')}>
              <MenuRow
                icon="chat-bubble-outline"
                label={t('home.inbox')}
                count={unreadCount}
                onPress={() => navigate('Inbox')}
              />
              <MenuRow
                icon="sell"
                label={t('more.myListings')}
                onPress={() => navigate('MyListings')}
              />
              <MenuRow
                icon="event-available"
                label={t('more.myBookings')}
                onPress={() => navigate('MyBookings')}
              />
              <MenuRow
                icon="star-border"
                label={t('reviews.myReviews')}
                onPress={() => navigate('MyReviews')}
              />
              <MenuRow
                icon="favorite-border"
                label={t('shortlist.title')}
                onPress={() => navigate('Shortlist')}
              />
              <MenuRow
                icon="download"
                label={t('library.title')}
                value={
                  libraryBytes > 0 ? formatFileSize(libraryBytes) : undefined
                }
                onPress={() => navigate('OfflineLibrary')}
              />
            </MenuSection>
          </View>
          <View style={styles.column}>
            <MenuSection title={t('more.helpAndSettings')}>
              <LanguageRow />
              <MenuRow
                icon="lightbulb"
                label={t('feedback.title')}
                onPress={() => navigate('Feedback')}
              />
              <MenuRow
                icon="info"
                label={t('account.legal.disclaimer')}
                onPress={() => navigate('Legal', {document: 'disclaimer'})}
              />
              <MenuRow
                icon="policy"
                label={t('account.legal.termsAndPrivacy')}
                onPress={() => navigate('Legal', {document: 'terms'})}
              />
              <MenuRow
                icon="public"
                label={t('more.dataCredits')}
                onPress={() => navigate('DataCredits')}
              />
            </MenuSection>
            {user && (
              <MenuSection title={t('more.account')}>
                <AccountMenuRows />
              </MenuSection>
            )}
          </View>
        </View>
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {t('more.version', {appVersion})}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1000,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 2 * spacing.gutter,
  },
  // The second column wraps below the first unless both fit.
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    columnGap: 2 * spacing.lg,
  },
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 380, gap: spacing.md},
  version: {textAlign: 'center'},
});
