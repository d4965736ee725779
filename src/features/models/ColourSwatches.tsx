import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';

interface ColourSwatchesProps {
  colours: readonly Schemas['Colour'][];
  /** Defaults to the first colour. */
  selectedId: string | undefined;
  onSelect: (colour: Schemas['Colour']) => void;
}

export function ColourSwatches({
  colours,
  selectedId,
  onSelect,
}: ColourSwatchesProps) {
  const {t} = useTranslation();
  const selectedColour =
    colours.find(({id}) => id === selectedId) ?? colours[0];
  if (!selectedColour) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={t('model.colours')} style={styles.row}>
      {colours.map(colour => (
        <Touchable
          key={colour.id}
          role="radio"
          aria-label={colour.name}
          aria-checked={colour === selectedColour}
          onPress={() => onSelect(colour)}
          style={styles.target}>
          <View
            style={[
              styles.ring,
              colour === selectedColour && styles.selectedRing,
            ]}>
            <View style={[styles.swatch, {backgroundColor: colour.hex}]} />
          </View>
        </Touchable>
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.name}>
        {selectedColour.name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginLeft: -spacing.xs,
  },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  swatch: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.textSecondary,
  },
  name: {flexShrink: 1, marginLeft: spacing.xs, marginVertical: spacing.xs},
});
