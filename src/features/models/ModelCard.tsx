import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {MediaPhoto} from '../../components/MediaPhoto';
import {RatingBadge} from '../../components/RatingBadge';
import {radii, spacing} from '../../theme/metrics';
import {useModelLabels} from './useModelLabels';

interface ModelCardProps {
  model: Schemas['ModelSummary'];
  onPress: (modelId: string) => void;
  isSelected?: boolean;
  isCompact?: boolean;
}

/** A model as a list row. */
export const ModelCard = memo(function ModelCard({
  model,
  onPress,
  isSelected,
  isCompact,
}: ModelCardProps) {
  const {priceRange, startingPrice, summary} = useModelLabels(model);
  return (
    <Card
      onPress={() => onPress(model.id)}
      isSelected={isSelected}
      padding={spacing.sm}
      style={styles.card}>
      <MediaPhoto
        path={model.coverUrl}
        borderRadius={radii.thumbnail}
        style={isCompact ? styles.compactPhoto : styles.photo}
      />
      <View style={styles.text}>
        <View style={styles.brandRow}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}>
            {model.brandName}
          </AppText>
          {!isCompact && model.editorRating !== null && (
            <RatingBadge rating={model.editorRating} />
          )}
        </View>
        <AppText
          variant={isCompact ? 'body' : 'cardTitle'}
          weight="semiBold"
          numberOfLines={2}>
          {model.name}
        </AppText>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          weight="semiBold"
          color="accent">
          {isCompact ? startingPrice : priceRange}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {summary}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: '42%'},
  compactPhoto: {width: '36%', maxWidth: 120},
  text: {flex: 1},
  brandRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs},
});
