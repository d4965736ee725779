import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/apiTypes';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {ModelPickerSheet} from '../../../features/models/ModelPickerSheet';
import type {QueryState} from '../../../hooks/QueryState';
import {ChosenModelCard} from './ChosenModelCard';
import {RecordPickerField} from './RecordPickerField';

const VEHICLE_TYPES = ['car', 'bike'] as const;

interface ModelFieldProps {
  query: QueryState<Schemas['ModelDetail']>;
  /** Limits the choice to this dealer's brands. */
  requiredDealer: Schemas['Dealer'] | undefined;
  error: string | undefined;
  onChange: (model: Schemas['ModelSummary']) => void;
}

export function ModelField({
  query,
  requiredDealer,
  error,
  onChange,
}: ModelFieldProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenType, setChosenType] = useState<Schemas['VehicleType']>();
  const model = query.data;
  const vehicleType = chosenType ?? model?.vehicleType ?? 'car';
  const brandIds = requiredDealer?.brandIds;

  return (
    <>
      {model ? (
        <ChosenModelCard
          model={model}
          error={error}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <RecordPickerField
          query={query}
          label={t('bookings.form.model')}
          value={null}
          error={error}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <ModelPickerSheet
          title={t('bookings.errors.model')}
          searchPlaceholder={t('bookings.form.searchModels')}
          emptyMessage={t('bookings.form.noModels')}
          errorTitle={t('bookings.form.modelsErrorTitle')}
          filters={{
            status: ['launched'],
            ...(brandIds ? {brandId: brandIds} : {vehicleType}),
          }}
          listHeader={
            !brandIds && (
              <SegmentedControl
                options={VEHICLE_TYPES.map(value => ({
                  value,
                  label: t(`vehicle.typePlural.${value}`),
                }))}
                value={vehicleType}
                onChange={setChosenType}
              />
            )
          }
          isSelectable={({status, brandId}) =>
            status === 'launched' && (!brandIds || brandIds.includes(brandId))
          }
          onSelect={selectedModel => {
            setIsOpen(false);
            onChange(selectedModel);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
