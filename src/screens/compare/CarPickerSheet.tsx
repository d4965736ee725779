import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {ModelPickerSheet} from '../../features/models/ModelPickerSheet';
import {ModelVariantSheet} from './ModelVariantSheet';

interface CarPickerSheetProps {
  onSelect: (variantId: string) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

/** Chooses a model, then one of its variants. Open while mounted. */
export function CarPickerSheet({onSelect, onClose}: CarPickerSheetProps) {
  const {t} = useTranslation();
  const [chosenModel, setChosenModel] = useState<Schemas['ModelSummary']>();

  return (
    <>
      <ModelPickerSheet
        title={t('compare.addCar')}
        searchPlaceholder={t('compare.searchCars')}
        emptyMessage={t('compare.noCars')}
        errorTitle={t('compare.pickerErrorTitle')}
        filters={{vehicleType: 'car', status: ['launched']}}
        listHeader={
          <AppText role="heading" variant="label" color="textSecondary">
            {t('compare.popularCars')}
          </AppText>
        }
        isSelectable={model => model.vehicleType === 'car'}
        onSelect={setChosenModel}
        onClose={onClose}
      />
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
