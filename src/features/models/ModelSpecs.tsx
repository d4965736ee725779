import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {CollapsibleSection} from '../../components/CollapsibleSection';
import {SectionHeader} from '../../components/SectionHeader';
import {formatSpecValue} from '../../domain/formatSpecValue';
import {spacing} from '../../theme/metrics';
import {VariantField} from './VariantField';

interface ModelSpecsProps {
  variants: readonly Schemas['Variant'][];
  variant: Schemas['Variant'];
  onVariantChange: (variantId: string) => void;
}

export function ModelSpecs({
  variants,
  variant,
  onVariantChange,
}: ModelSpecsProps) {
  const {t} = useTranslation();
  const groups = Object.entries(variant.specs);
  return (
    <View style={styles.container}>
      <View>
        <SectionHeader title={t('model.specifications')} />
        <VariantField
          variants={variants}
          variantId={variant.id}
          onChange={onVariantChange}
        />
      </View>
      {groups.length === 0 && (
        <AppText color="textSecondary">{t('model.noSpecs')}</AppText>
      )}
      {groups.map(([groupName, specs], groupIndex) => (
        <CollapsibleSection
          key={groupName}
          title={groupName}
          isInitiallyExpanded={groupIndex === 0}>
          {specs.map((spec, index) => (
            <View key={index} accessible style={styles.row}>
              <AppText color="textSecondary" style={styles.label}>
                {spec.label}
              </AppText>
              <AppText weight="medium" style={styles.value}>
                {formatSpecValue(spec)}
              </AppText>
            </View>
          ))}
        </CollapsibleSection>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs},
  label: {flex: 1},
  value: {maxWidth: '60%', textAlign: 'right'},
});
