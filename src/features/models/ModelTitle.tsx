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
      <AppText variant="section" color="accent">
        {priceRange}
        {model.priceMin !== null && (
          <AppText variant="caption" color="textSecondary">
            {` ${t(`model.priceNote.${model.status}`)}`}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  name: {flex: 1},
  // The negative margin keeps the touch target from stretching the row.
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.xs,
  },
});
