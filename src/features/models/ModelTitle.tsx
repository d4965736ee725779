import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../theme/metrics';
import {useModelLabels} from './useModelLabels';

interface ModelTitleProps {
  model: Schemas['ModelDetail'];
  onReviewsPress: () => void;
}

export function ModelTitle({model, onReviewsPress}: ModelTitleProps) {
  const {t} = useTranslation();
  const {priceRange, summary} = useModelLabels(model);
  const {averageStars, reviewCount} = model.reviewSummary;

  return (
    <View>
      <AppText color="textSecondary">{model.brandName}</AppText>
      <View style={styles.nameRow}>
        <AppText role="heading" variant="title" style={styles.name}>
          {model.name}
        </AppText>
        {model.status !== 'launched' && (
          <Badge
            tone={model.status === 'upcoming' ? 'accent' : 'neutral'}
            label={summary}
            style={styles.badge}
          />
        )}
        {model.status === 'launched' && averageStars !== null && (
          <Touchable onPress={onReviewsPress} style={styles.rating}>
            <Icon name="star" size={16} color="accent" />
            <AppText variant="caption" color="textSecondary">
              <AppText variant="caption" weight="semiBold">
                {averageStars.toFixed(1)}
              </AppText>
              {` · ${t('model.reviewCount', {count: reviewCount})}`}
            </AppText>
          </Touchable>
        )}
      </View>
      <View style={styles.priceRow}>
        <AppText variant="section" color="accent" style={styles.price}>
          {priceRange}
        </AppText>
        {model.priceMin !== null && (
          <AppText variant="caption" color="textSecondary">
            {t(`model.priceNote.${model.status}`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long name keeps the full width, and the badge or rating moves below it.
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: {flexGrow: 1, flexShrink: 1},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  price: {flexShrink: 1},
  badge: {alignSelf: 'center', marginVertical: 2},
  // The negative margin keeps the touch target from stretching the row.
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
});
