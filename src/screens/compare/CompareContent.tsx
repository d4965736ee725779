import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {MessageState} from '../../components/MessageState';
import {useComparison} from '../../features/compare/useComparison';
import {MAX_COMPARED_COUNT} from '../../store/compareSlice';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {AddCarTile} from './AddCarTile';
import {compareStyles} from './compareStyles';
import {ComparisonTable} from './ComparisonTable';
import {ModelVariantSheet} from './ModelVariantSheet';
import {VariantCaption} from './VariantCaption';
import {VariantPhoto} from './VariantPhoto';

type Variant = Schemas['VariantWithModel'];

interface CompareContentProps {
  variants: readonly Variant[];
  onAddPress: () => void;
}

/** The photos scroll away; the captions below them stick as column headers. */
export function CompareContent({variants, onAddPress}: CompareContentProps) {
  const {t} = useTranslation();
  const {removeVariant, replaceVariant} = useComparison();
  const [switchedVariant, setSwitchedVariant] = useState<Variant>();
  const columns = Array.from(
    {length: MAX_COMPARED_COUNT},
    (_, index) => variants[index],
  );

  return (
    <>
      <ScrollView
        stickyHeaderIndices={[1]}
        contentContainerStyle={compareStyles.page}>
        <View style={compareStyles.columns}>
          {columns.map((variant, index) => (
            <View key={variant?.id ?? index} style={compareStyles.column}>
              {variant ? (
                <VariantPhoto
                  variant={variant}
                  onRemove={() => removeVariant(variant.id)}
                />
              ) : (
                <AddCarTile part="photo" onPress={onAddPress} />
              )}
            </View>
          ))}
        </View>
        <View style={styles.stickyHeader}>
          <View style={compareStyles.columns}>
            {columns.map((variant, index) => (
              <View key={variant?.id ?? index} style={compareStyles.column}>
                {variant ? (
                  <VariantCaption
                    variant={variant}
                    onPress={() => setSwitchedVariant(variant)}
                  />
                ) : (
                  <AddCarTile part="caption" onPress={onAddPress} />
                )}
              </View>
            ))}
          </View>
        </View>
        {variants.length > 1 ? (
          <ComparisonTable variants={variants} />
        ) : (
          <MessageState
            icon="compare-arrows"
            title={t('compare.singleTitle')}
            message={t('compare.singleMessage')}
            action={{label: t('compare.addSecondCar'), onPress: onAddPress}}
          />
        )}
      </ScrollView>
      {switchedVariant && (
        <ModelVariantSheet
          model={switchedVariant.model}
          variantId={switchedVariant.id}
          onSelect={newId => replaceVariant(switchedVariant.id, newId)}
          onClose={() => setSwitchedVariant(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stickyHeader: {paddingBottom: spacing.xs, backgroundColor: colors.background},
});
