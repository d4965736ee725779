import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {catalogueApi} from '../../api/catalogueApi';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {OptionRow} from '../../components/OptionRow';
import {QueryContent} from '../../components/QueryContent';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {Skeleton} from '../../components/Skeleton';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import type {DealerSelection} from './useDealerList';

const VEHICLE_TYPES = ['car', 'bike'] as const;

interface DealerFilterChipsProps {
  selection: DealerSelection;
  onChange: (selection: DealerSelection) => void;
}

export function DealerFilterChips({
  selection: {vehicleType, brandId},
  onChange,
}: DealerFilterChipsProps) {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const brands = useCachedQuery(
    catalogueApi.endpoints.listBrands,
    vehicleType,
    {
      skip: !isSheetOpen && !brandId,
    },
  );
  const selectedBrand = brands.data?.find(brand => brand.id === brandId);

  // A link can name any brand. Only a fresh response proves that it is unknown.
  const isBrandUnknown =
    brandId !== undefined &&
    !selectedBrand &&
    brands.data !== undefined &&
    !brands.isFetching &&
    !brands.error;
  useEffect(() => {
    if (isBrandUnknown) {
      onChange({vehicleType});
      showToast('info', t('dealers.unknownBrand'));
    }
  }, [isBrandUnknown, onChange, vehicleType, t]);

  return (
    <ChipRow>
      {VEHICLE_TYPES.map(type => (
        <Chip
          key={type}
          role="radio"
          label={t(`vehicle.typePlural.${type}`)}
          isSelected={type === vehicleType}
          // A brand belongs to one vehicle type, so a change of type clears it.
          onPress={() => type !== vehicleType && onChange({vehicleType: type})}
        />
      ))}
      <Chip
        hasDropdownArrow
        label={selectedBrand?.name ?? t('dealers.brand')}
        isSelected={brandId !== undefined}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange({vehicleType})}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('dealers.brand')}>
        <QueryContent
          query={brands}
          skeleton={<Skeleton height={200} />}
          errorTitle={t('dealers.brandsErrorTitle')}>
          {options => (
            <View role="radiogroup">
              {options.map(({id, name}) => (
                <OptionRow
                  key={id}
                  label={name}
                  isSelected={id === brandId}
                  onPress={() => {
                    setIsSheetOpen(false);
                    onChange({vehicleType, brandId: id});
                  }}
                />
              ))}
            </View>
          )}
        </QueryContent>
      </Sheet>
    </ChipRow>
  );
}
