import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/apiTypes';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FormField} from '../../../components/FormField';
import {Icon} from '../../../components/Icon';
import {MediaPhoto} from '../../../components/MediaPhoto';
import {radii, spacing} from '../../../theme/metrics';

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
        <MediaPhoto
          path={model.coverUrl}
          borderRadius={radii.thumbnail}
          style={styles.photo}
        />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {model.brandName}
          </AppText>
          <AppText variant="cardTitle">{model.name}</AppText>
        </View>
        <Icon name="expand-more" size={20} />
      </Card>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  photo: {width: 88},
  text: {flex: 1},
});
