import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {ShortcutButton} from '../../components/ShortcutButton';
import {spacing} from '../../theme/metrics';
import {CompareShortcut} from '../compare/CompareShortcut';
import {EmiShortcut} from '../quote/EmiShortcut';

interface ModelShortcutsProps {
  model: Schemas['ModelDetail'];
  variant: Schemas['Variant'] | undefined;
}

export function ModelShortcuts({model, variant}: ModelShortcutsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: modelId, vehicleType, brandId} = model;

  return (
    <View style={styles.row}>
      {vehicleType === 'car' && variant && (
        <CompareShortcut model={model} variantId={variant.id} />
      )}
      <EmiShortcut model={model} variant={variant} />
      {model.brochureUrl && (
        <ShortcutButton
          icon="picture-as-pdf"
          label={t('model.actions.brochure')}
          onPress={() => navigation.navigate('Brochure', {modelId})}
        />
      )}
      <ShortcutButton
        icon="storefront"
        label={t('model.actions.dealers')}
        onPress={() =>
          navigation.navigate('Dealers', {vehicleType, brandId, modelId})
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', paddingTop: spacing.sm},
});
