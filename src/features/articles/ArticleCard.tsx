import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MediaPhoto} from '../../components/MediaPhoto';
import {useFormat} from '../../hooks/useFormat';
import {radii, spacing} from '../../theme/metrics';
import {SaveArticleButton} from './SaveArticleButton';

interface ArticleCardProps {
  article: Schemas['ArticleSummary'];
  onPress: (articleId: string) => void;
  isSelected?: boolean;
  /** Omits the photo, for a narrow list pane. */
  isCompact?: boolean;
}

/** An article as a list row. */
export const ArticleCard = memo(function ArticleCard({
  article,
  onPress,
  isSelected,
  isCompact,
}: ArticleCardProps) {
  const {formatRelativeTime} = useFormat();
  return (
    <View>
      <Card
        onPress={() => onPress(article.id)}
        isSelected={isSelected}
        padding={spacing.sm}
        style={styles.card}>
        {!isCompact && (
          <MediaPhoto
            path={article.heroUrl}
            aspectRatio={4 / 3}
            borderRadius={radii.thumbnail}
            style={styles.photo}
          />
        )}
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={3}>
            {article.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.time}>
            {formatRelativeTime(article.publishedAt)}
          </AppText>
        </View>
      </Card>
      <SaveArticleButton
        articleId={article.id}
        color="textSecondary"
        style={styles.saveButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.sm},
  photo: {width: '34%', alignSelf: 'center'},
  text: {flex: 1, justifyContent: 'space-between', gap: spacing.xs},
  time: {marginRight: spacing.lg, marginBottom: 3},
  saveButton: {position: 'absolute', right: 0, bottom: 0},
});
