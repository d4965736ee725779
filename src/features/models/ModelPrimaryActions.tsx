import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {Button} from '../../components/Button';
import {spacing} from '../../theme/metrics';

interface ModelPrimaryActionsProps {
  model: Schemas['ModelDetail'];
  variant: Schemas['Variant'];
  isStacked: boolean;
}

export function ModelPrimaryActions({
  model,
  variant,
  isStacked,
}: ModelPrimaryActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const buttonStyle = !isStacked && styles.rowButton;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Button
        variant="outline"
        label={t('model.actions.booking')}
        onPress={() =>
          navigation.navigate('BookTestDrive', {
            modelId: model.id,
            variantId: variant.id,
          })
        }
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  rowButton: {flex: 1},
  stack: {
    flexDirection: 'column-reverse',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
