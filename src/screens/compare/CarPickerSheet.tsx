import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi} from '../../api/catalogueApi';
import {AppText} from '../../components/AppText';
import {QueryContent} from '../../components/QueryContent';
import {Sheet} from '../../components/Sheet';
import {SheetSearchField} from '../../components/SheetSearchField';
import {SkeletonRows} from '../../components/SkeletonRows';
import {ModelCard} from '../../features/models/ModelCard';
import {useCachedList} from '../../hooks/useCachedList';
import {useSearchResults} from '../../hooks/useSearchResults';
import {spacing} from '../../theme/metrics';
import {ModelVariantSheet} from './ModelVariantSheet';

interface CarPickerSheetProps {
  onSelect: (variantId: string) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Chooses a model, then one of its variants. Open while mounted. */
export function CarPickerSheet({onSelect, onClose}: CarPickerSheetProps) {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [chosenModel, setChosenModel] = useState<Schemas['ModelSummary']>();
  const popularCars = useCachedList(catalogueApi.endpoints.listModels, {
    vehicleType: 'car',
    status: ['launched'],
  });
  const search = useSearchResults(typedText);
  const foundCars = search.data?.models.filter(
    model => model.vehicleType === 'car',
  );

  return (
    <>
      <Sheet
        isOpen
        isFullHeight
        title={t('compare.addCar')}
        onClose={onClose}
        header={
          <SheetSearchField
            placeholder={t('compare.searchCars')}
            onChangeText={setTypedText}
          />
        }>
        <QueryContent
          query={search.searchText ? {...search, data: foundCars} : popularCars}
          skeleton={
            <View style={styles.skeleton}>
              <SkeletonRows />
            </View>
          }
          errorTitle={t('compare.pickerErrorTitle')}>
          {models => (
            <View style={styles.list}>
              {models.length === 0 && (
                <AppText color="textSecondary">{t('compare.noCars')}</AppText>
              )}
              {models.length > 0 && !search.searchText && (
                <AppText role="heading" variant="label" color="textSecondary">
                  {t('compare.popularCars')}
                </AppText>
              )}
              {models.map(model => (
                <ModelCard
                  key={model.id}
                  isCompact
                  model={model}
                  onPress={() => setChosenModel(model)}
                />
              ))}
            </View>
          )}
        </QueryContent>
      </Sheet>
      {chosenModel && (
        <ModelVariantSheet
          model={chosenModel}
          onSelect={variantId => {
            onClose();
            onSelect(variantId);
          }}
          onClose={() => setChosenModel(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  // SkeletonRows and the sheet both supply a gutter.
  skeleton: {marginHorizontal: -spacing.gutter},
});
