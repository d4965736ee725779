import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MediaPhoto} from '../../components/MediaPhoto';
import {useFormat} from '../../hooks/useFormat';
import {radii, spacing} from '../../theme/metrics';

interface ArticleCardProps {
  article: Schemas['ArticleSummary'];
  onPress: (articleId: string) => void;
  isSelected?: boolean;
}

/** An article as a list row. */
export const ArticleCard = memo(function ArticleCard({
  article,
  onPress,
  isSelected,
}: ArticleCardProps) {
  const {formatRelativeTime} = useFormat();
  return (
    <Card
      onPress={() => onPress(article.id)}
      isSelected={isSelected}
      padding={spacing.sm}
      style={styles.card}>
      <MediaPhoto
        path={article.heroUrl}
        borderRadius={radii.thumbnail}
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={3}>
          {article.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(article.publishedAt)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.sm},
  photo: {width: '34%', alignSelf: 'center'},
  text: {flex: 1, justifyContent: 'space-between', gap: spacing.xs},
});
