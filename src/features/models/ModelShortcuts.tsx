import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {ShortcutButton} from '../../components/ShortcutButton';
import {spacing} from '../../theme/metrics';

interface ModelShortcutsProps {
  model: Schemas['ModelDetail'];
  variant: Schemas['Variant'] | undefined;
}

export function ModelShortcuts({model, variant}: ModelShortcutsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: modelId, vehicleType, brandId} = model;
  const price = variant?.exShowroomPrice ?? model.priceMin ?? undefined;

  return (
    <View style={styles.row}>
      <ShortcutButton
        icon="calculate"
        label={t('model.actions.emi')}
        onPress={() =>
          navigation.navigate('Emi', {
            price,
            vehicleName: `${model.brandName} ${model.name}`,
          })
        }
      />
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
