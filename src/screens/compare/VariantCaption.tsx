import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {compareStyles} from './compareStyles';

interface VariantCaptionProps {
  variant: Schemas['VariantWithModel'];
  onPress: () => void;
}

/** A column's header. Pressing it switches the variant. */
export function VariantCaption({variant, onPress}: VariantCaptionProps) {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const price = formatShortRupees(variant.exShowroomPrice);
  return (
    <Touchable
      aria-label={`${variant.model.name} ${variant.name}, ${price}`}
      accessibilityHint={t('compare.switchVariant')}
      onPress={onPress}
      style={compareStyles.cardBottom}>
      <AppText weight="semiBold" numberOfLines={2}>
        {variant.model.name}
      </AppText>
      <View style={styles.variant}>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.variantName}>
          {variant.name}
        </AppText>
        <Icon name="expand-more" size={16} color="textSecondary" />
      </View>
      <AppText
        variant="caption"
        weight="semiBold"
        color="accent"
        style={styles.price}>
        {price}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  variant: {flexDirection: 'row', alignItems: 'center'},
  variantName: {flexShrink: 1},
  price: {marginTop: 'auto'},
});
