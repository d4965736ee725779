import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {ArticleHeroCard} from '../../features/articles/ArticleHeroCard';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

interface FeaturedArticlesProps {
  articles: readonly Schemas['ArticleSummary'][];
  cardWidth: number;
  /** Page dots are shown only where one card fills the width. */
  columnCount: number;
  onPress: (articleId: string) => void;
}

export function FeaturedArticles({
  articles,
  cardWidth,
  columnCount,
  onPress,
}: FeaturedArticlesProps) {
  const [pageIndex, setPageIndex] = useState(0);
  const pageWidth = cardWidth + spacing.sm;

  return (
    <View>
      <FlatList
        horizontal
        data={articles}
        renderItem={({item}) => (
          <ArticleHeroCard
            article={item}
            onPress={onPress}
            style={{width: cardWidth}}
          />
        )}
        initialNumToRender={columnCount + 1}
        windowSize={2}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        onScroll={event =>
          setPageIndex(
            Math.round(event.nativeEvent.contentOffset.x / pageWidth),
          )
        }
        contentContainerStyle={styles.content}
      />
      {columnCount === 1 && articles.length > 1 && (
        <View style={styles.dots}>
          {articles.map(({id}, index) => (
            <View
              key={id}
              style={[styles.dot, index === pageIndex && styles.activeDot]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  dots: {
    position: 'absolute',
    right: spacing.gutter + spacing.md,
    bottom: spacing.gutter,
    flexDirection: 'row',
    gap: 4,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  activeDot: {width: 16, backgroundColor: colors.textPrimary},
});
