import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {IconCircle} from '../../components/IconCircle';
import {MediaPhoto} from '../../components/MediaPhoto';
import {Touchable} from '../../components/Touchable';
import {sizes} from '../../theme/metrics';
import {compareStyles} from './compareStyles';

interface VariantPhotoProps {
  variant: Schemas['VariantWithModel'];
  onRemove: () => void;
}

export function VariantPhoto({variant, onRemove}: VariantPhotoProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {model} = variant;

  return (
    <View style={compareStyles.cardTop}>
      <Touchable
        role="link"
        aria-label={`${model.brandName} ${model.name}`}
        onPress={() => navigation.navigate('ModelDetail', {modelId: model.id})}>
        <MediaPhoto path={model.coverUrl} />
      </Touchable>
      <Touchable
        aria-label={t('compare.remove', {
          name: `${model.name} ${variant.name}`,
        })}
        onPress={onRemove}
        style={styles.removeButton}>
        <IconCircle
          icon="close"
          diameter={24}
          color="textPrimary"
          backgroundColor="overlay"
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
});
