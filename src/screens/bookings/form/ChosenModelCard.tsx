import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {Icon} from '../../../components/Icon';
import {ModelIdentity} from '../../../features/models/ModelIdentity';
import {spacing} from '../../../theme/metrics';

interface ChosenModelCardProps {
  model: Schemas['ModelDetail'];
  error: string | undefined;
  onPress: () => void;
}

export function ChosenModelCard({model, error, onPress}: ChosenModelCardProps) {
  const {t} = useTranslation();
  const label = t('bookings.form.model');
  return (
    <FormField label={label} error={error}>
      <Card
        tone="raised"
        padding={spacing.sm}
        accessibilityLabel={`${label}, ${model.brandName} ${model.name}`}
        onPress={onPress}
        style={styles.card}>
        <ModelIdentity model={model} />
        <Icon name="expand-more" size={20} />
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
});
