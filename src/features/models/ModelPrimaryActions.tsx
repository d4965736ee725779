import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {Button} from '../../components/Button';
import {spacing} from '../../theme/metrics';
import {QuoteSheet} from '../quote/QuoteSheet';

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
  const [isQuoteOpen, setIsQuoteOpen] = useState(false);
  const buttonStyle = !isStacked && styles.rowButton;

  function openBooking(variantId: string): void {
    navigation.navigate('BookTestDrive', {modelId: model.id, variantId});
  }

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Button
        variant="outline"
        label={t('model.actions.booking')}
        onPress={() => openBooking(variant.id)}
        style={buttonStyle}
      />
      <Button
        label={t('model.actions.quote')}
        onPress={() => setIsQuoteOpen(true)}
        style={buttonStyle}
      />
      {isQuoteOpen && (
        <QuoteSheet
          model={model}
          initialVariant={variant}
          onClose={() => setIsQuoteOpen(false)}
          onBookingPress={openBooking}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  // Sized by their labels, with slim padding, so that both fit a 340 dp pane on one line.
  rowButton: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
  stack: {
    flexDirection: 'column-reverse',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
