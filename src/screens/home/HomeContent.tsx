import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Schemas} from '../../api/apiTypes';
import {TileRow} from '../../components/TileRow';
import {ArticleCard} from '../../features/articles/ArticleCard';
import {ModelTile} from '../../features/models/ModelTile';
import {spacing} from '../../theme/metrics';
import {BrowseSection} from './BrowseSection';
import {FeaturedArticles} from './FeaturedArticles';
import {HomeSection} from './HomeSection';
import {HomeShortcuts} from './HomeShortcuts';
import {RecentlyViewedSection} from './RecentlyViewedSection';

const MAX_CARD_WIDTH = 500;

interface HomeContentProps {
  home: Schemas['Home'];
}

export function HomeContent({home}: HomeContentProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // Home always fills the window, so it can paint without waiting for a layout.
  const contentWidth =
    useWindowDimensions().width -
    insets.left -
    insets.right -
    2 * spacing.gutter;
  const columnCount = Math.ceil(contentWidth / MAX_CARD_WIDTH);
  const cardWidth = Math.floor(
    (contentWidth - (columnCount - 1) * spacing.sm) / columnCount,
  );

  const openModel = useCallback(
    (modelId: string) => navigation.navigate('ModelDetail', {modelId}),
    [navigation],
  );
  const openArticle = useCallback(
    (articleId: string) => navigation.navigate('Article', {articleId}),
    [navigation],
  );
  const openResearch = (status?: 'upcoming'): void =>
    navigation.navigate('Tabs', {
      screen: 'Research',
      params: {segment: 'newCars', status},
    });
  const renderModel = (model: Schemas['ModelSummary']): ReactElement => (
    <ModelTile model={model} onPress={openModel} />
  );

  return (
    <>
      {home.featuredArticles.length > 0 && (
        <FeaturedArticles
          articles={home.featuredArticles}
          cardWidth={cardWidth}
          columnCount={columnCount}
          onPress={openArticle}
        />
      )}
      <HomeShortcuts />
      {home.trendingModels.length > 0 && (
        <HomeSection title={t('home.trending')} onSeeAll={() => openResearch()}>
          <TileRow items={home.trendingModels} renderTile={renderModel} />
        </HomeSection>
      )}
      <RecentlyViewedSection />
      {home.upcomingModels.length > 0 && (
        <HomeSection
          title={t('home.upcoming')}
          onSeeAll={() => openResearch('upcoming')}>
          <TileRow items={home.upcomingModels} renderTile={renderModel} />
        </HomeSection>
      )}
      <HomeSection title={t('home.browse')}>
        <BrowseSection />
      </HomeSection>
      {home.latestArticles.length > 0 && (
        <HomeSection
          title={t('home.latestNews')}
          onSeeAll={() => navigation.navigate('Tabs', {screen: 'News'})}>
          <View style={styles.articles}>
            {home.latestArticles.map(article => (
              <View key={article.id} style={{width: cardWidth}}>
                <ArticleCard article={article} onPress={openArticle} />
              </View>
            ))}
          </View>
        </HomeSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  articles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
