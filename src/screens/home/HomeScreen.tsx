import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {discoveryApi} from '../../api/discoveryApi';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme/metrics';
import {HomeContent} from './HomeContent';
import {HomeGreeting} from './HomeGreeting';
import {HomeShortcuts} from './HomeShortcuts';
import {HomeSkeleton} from './HomeSkeleton';
import {SearchLink} from './SearchLink';

export function HomeScreen() {
  const {t} = useTranslation();
  const home = useCachedQuery(discoveryApi.endpoints.getHome, undefined);
  const refreshControl = useRefreshControl(home.refetch);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen excludedEdges={['bottom']}>
      <HomeGreeting />
      <QueryOfflineBanner query={home} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        <SearchLink />
        {/* The EMI calculator and the shortlist work without the server. */}
        {!home.data && home.error && <HomeShortcuts />}
        <QueryContent
          query={home}
          skeleton={<HomeSkeleton />}
          errorTitle={t('home.errorTitle')}>
          {data => <HomeContent home={data} />}
        </QueryContent>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 2 * spacing.gutter,
  },
});
