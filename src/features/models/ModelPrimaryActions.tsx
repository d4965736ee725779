import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {spacing} from '../../theme/metrics';

interface ModelPrimaryActionsProps {
  isStacked: boolean;
  onBookingPress: () => void;
  onQuotePress: () => void;
}

export function ModelPrimaryActions({
  isStacked,
  onBookingPress,
  onQuotePress,
}: ModelPrimaryActionsProps) {
  const {t} = useTranslation();
  const buttonStyle = !isStacked && styles.rowButton;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Button
        variant="outline"
        label={t('model.actions.booking')}
        onPress={onBookingPress}
        style={buttonStyle}
      />
      <Button
        label={t('model.actions.quote')}
        onPress={onQuotePress}
        style={buttonStyle}
      />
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
