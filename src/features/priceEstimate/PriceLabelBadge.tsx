import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {Badge, type BadgeTone} from '../../components/Badge';

const TONES: Record<Schemas['PriceLabel'], BadgeTone> = {
  unusuallyLow: 'danger',
  good: 'success',
  fair: 'neutral',
  high: 'warning',
};

interface PriceLabelBadgeProps {
  label: Schemas['PriceLabel'];
  style?: StyleProp<ViewStyle>;
}

export function PriceLabelBadge({label, style}: PriceLabelBadgeProps) {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`priceEstimate.labels.${label}`)}
      tone={TONES[label]}
      icon={label === 'unusuallyLow' ? 'warning' : undefined}
      style={style}
    />
  );
}
