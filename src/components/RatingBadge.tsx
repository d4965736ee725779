import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';

interface RatingBadgeProps {
  /** The editor's rating, from 0 to 10. */
  rating: number;
}

const MIN_GOOD_RATING = 7;

export function RatingBadge({rating}: RatingBadgeProps) {
  const {t} = useTranslation();
  const label = rating.toFixed(1);
  return (
    <Badge
      icon="star"
      label={label}
      tone={rating >= MIN_GOOD_RATING ? 'success' : 'warning'}
      accessibilityLabel={t('common.rating', {rating: label})}
    />
  );
}
