import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {ListingFormStep} from '../../../domain/listingForm/ListingFormValues';
import {colors} from '../../../theme/colors';
import {radii, sizes, spacing} from '../../../theme/metrics';

export function StepIndicator({step}: {step: ListingFormStep}) {
  const {t} = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.segments}>
        <View style={[styles.segment, styles.reached]} />
        <View style={[styles.segment, step === 'photos' && styles.reached]} />
      </View>
      <AppText aria-live="polite" variant="caption" color="textSecondary">
        {t(`sell.steps.${step}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  segments: {flexDirection: 'row', gap: spacing.xs},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  reached: {backgroundColor: colors.accent},
});
