import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {CollapsibleSection} from '../../components/CollapsibleSection';
import {Disclaimer} from '../../components/Disclaimer';
import {ToggleRow} from '../../components/ToggleRow';
import {alignSpecs} from '../../domain/alignSpecs';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../theme/metrics';
import {ComparisonRow} from './ComparisonRow';

type Variant = Schemas['VariantWithModel'];

interface ComparisonTableProps {
  variants: readonly Variant[];
}

export function ComparisonTable({variants}: ComparisonTableProps) {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  const columnNames = variants.map(({model, name}) => `${model.name} ${name}`);
  const groups = alignSpecs(
    variants.map(variant =>
      getSpecs(t, variant, formatShortRupees(variant.exShowroomPrice)),
    ),
  )
    .map(({name, rows}) => ({
      name,
      rows: rows.filter(row => row.isDifferent || !isDifferencesOnly),
    }))
    .filter(({rows}) => rows.length > 0);

  return (
    <View style={styles.table}>
      <ToggleRow
        label={t('compare.differencesOnly')}
        value={isDifferencesOnly}
        onChange={setIsDifferencesOnly}
      />
      {groups.length === 0 && <AppText>{t('compare.noDifferences')}</AppText>}
      {groups.map(({name, rows}) => (
        <CollapsibleSection
          key={name}
          title={name}
          isInitiallyExpanded
          hasContentPadding={false}>
          {rows.map(row => (
            <ComparisonRow
              key={row.label}
              row={row}
              columnNames={columnNames}
            />
          ))}
        </CollapsibleSection>
      ))}
      <Disclaimer />
    </View>
  );
}

/** Puts the variant's typed fields ahead of the editor's free-form specs. */
function getSpecs(
  t: TFunction,
  variant: Variant,
  priceText: string,
): Variant['specs'] {
  const {editorRating} = variant.model;
  const facts: {label: string; value: string}[] = [
    {label: t('compare.price'), value: priceText},
    {label: t('compare.fuel'), value: t(`vehicle.fuel.${variant.fuel}`)},
    {
      label: t('compare.transmission'),
      value: t(`vehicle.transmission.${variant.transmission}`),
    },
  ];
  if (editorRating !== null) {
    facts.push({
      label: t('compare.editorRating'),
      value: `${editorRating.toFixed(1)} / 10`,
    });
  }
  return {
    [t('compare.summaryGroup')]: facts.map(fact => ({...fact, unit: ''})),
    ...variant.specs,
  };
}

const styles = StyleSheet.create({
  table: {gap: spacing.sm, paddingTop: spacing.xs},
});
