import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {MediaPhoto} from '../../components/MediaPhoto';
import {PhotoScrim} from '../../components/PhotoScrim';
import {spacing} from '../../theme/metrics';
import {useArticleByline} from './useArticleByline';

interface ArticleHeroCardProps {
  article: Schemas['ArticleSummary'];
  onPress: (articleId: string) => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An article as a full-width photo with its title over the lower edge. */
export const ArticleHeroCard = memo(function ArticleHeroCard({
  article,
  onPress,
  isSelected,
  style,
}: ArticleHeroCardProps) {
  const {t} = useTranslation();
  const byline = useArticleByline(article);
  return (
    <Card
      onPress={() => onPress(article.id)}
      isSelected={isSelected}
      padding={0}
      style={style}>
      <View>
        <MediaPhoto path={article.heroUrl} size="hero" />
        <View style={styles.scrim}>
          <PhotoScrim height="35%" />
        </View>
        <Badge label={t(`news.kinds.${article.kind}`)} style={styles.badge} />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {article.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {byline}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // Overlaps the photo's lower edge, which shows as a line at a fractional height.
  scrim: {position: 'absolute', top: 0, right: 0, bottom: -2, left: 0},
  badge: {position: 'absolute', top: spacing.md, left: spacing.md},
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: -spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
