import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {MediaPhoto} from '../../components/MediaPhoto';
import {RemovePhotoButton} from '../../components/RemovePhotoButton';
import {Touchable} from '../../components/Touchable';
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
      <RemovePhotoButton
        label={t('compare.remove', {
          name: `${model.name} ${variant.name}`,
        })}
        onPress={onRemove}
      />
    </View>
  );
}
