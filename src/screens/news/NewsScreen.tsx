import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {articlesApi} from '../../api/articlesApi';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {SkeletonRows} from '../../components/SkeletonRows';
import {TabHeader} from '../../components/TabHeader';
import {TopTabs} from '../../components/TopTabs';
import {TwoPane} from '../../components/TwoPane';
import {ArticleCard} from '../../features/articles/ArticleCard';
import {ArticleDetail} from '../../features/articles/ArticleDetail';
import {ArticleHeroCard} from '../../features/articles/ArticleHeroCard';
import {ArticleSkeleton} from '../../features/articles/ArticleSkeleton';
import {SaveArticleButton} from '../../features/articles/SaveArticleButton';
import {useCachedList} from '../../hooks/useCachedList';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {useIsTwoPane} from '../../hooks/useIsTwoPane';
import {usePaneSelection} from '../../hooks/usePaneSelection';
import type {TabScreenProps} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';

const KINDS: Schemas['ArticleKind'][] = ['news', 'review', 'launch'];

export function NewsScreen({route, navigation}: TabScreenProps<'News'>) {
  const {t} = useTranslation();
  const rootNavigation = useNavigation();
  const isTwoPane = useIsTwoPane();
  const isCompact = useIsCompactList();
  const kind = KINDS.find(name => name === route.params?.kind) ?? 'news';
  const articles = useCachedList(articlesApi.endpoints.listArticles, {kind});
  const openArticleRoute = useCallback(
    (articleId: string) => rootNavigation.navigate('Article', {articleId}),
    [rootNavigation],
  );
  const {selectedId, openItem} = usePaneSelection(
    articles.data,
    openArticleRoute,
  );
  const isLoading = !articles.data && !articles.error;

  const list = (
    <>
      <TabHeader
        title={t('navigation.tabs.News')}
        trailing={
          <IconButton
            icon="download-for-offline"
            variant="raised"
            label={t('library.title')}
            onPress={() => rootNavigation.navigate('OfflineLibrary')}
          />
        }
      />
      <QueryOfflineBanner query={articles} />
      <View style={styles.tabs}>
        <TopTabs
          options={KINDS.map(value => ({
            value,
            label: t(`news.tabs.${value}`),
          }))}
          value={kind}
          onChange={value => navigation.setParams({kind: value})}
        />
      </View>
      <PagedList
        // Each tab starts at the top of its list.
        key={kind}
        list={articles}
        renderItem={({item, index}) =>
          index === 0 && !isTwoPane ? (
            <View>
              <ArticleHeroCard article={item} onPress={openItem} />
              <SaveArticleButton
                articleId={item.id}
                color="textSecondary"
                style={styles.heroSaveButton}
              />
            </View>
          ) : (
            <ArticleCard
              article={item}
              onPress={openItem}
              isSelected={item.id === selectedId}
              isCompact={isCompact}
            />
          )
        }
        skeleton={<SkeletonRows photoPosition={isCompact ? 'none' : 'left'} />}
        errorTitle={t('news.listErrorTitle')}
        emptyState={{
          icon: 'article',
          title: t('news.empty.title'),
          message: t('news.empty.message'),
          action: {label: t('news.empty.action'), onPress: articles.refetch},
        }}
      />
    </>
  );

  return (
    <Screen excludedEdges={['bottom']}>
      <TwoPane
        list={list}
        detail={
          selectedId ? (
            <ArticleDetail key={selectedId} articleId={selectedId} />
          ) : (
            isLoading && <ArticleSkeleton />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginBottom: spacing.sm},
  heroSaveButton: {position: 'absolute', right: 0, bottom: 0},
});
