import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {showToast} from '../../components/showToast';
import type {VehicleSnapshot} from '../../domain/vehicleSnapshot';
import {useIsRestored} from '../../hooks/useIsRestored';
import {
  MAX_SHORTLIST_COUNT,
  vehicleShortlisted,
  vehicleUnshortlisted,
} from '../../store/shortlistSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';

interface ShortlistButtonProps {
  vehicle: VehicleSnapshot;
  variant?: 'plain' | 'overlay';
  style?: StyleProp<ViewStyle>;
}

export function ShortlistButton({
  vehicle,
  variant,
  style,
}: ShortlistButtonProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isRestored = useIsRestored('shortlist');
  const isShortlisted = useAppSelector(state =>
    state.shortlist.vehicles.some(({id}) => id === vehicle.id),
  );
  const isFull = useAppSelector(
    state => state.shortlist.vehicles.length >= MAX_SHORTLIST_COUNT,
  );

  function toggleVehicle(): void {
    if (isShortlisted) {
      dispatch(vehicleUnshortlisted(vehicle.id));
    } else if (isFull) {
      showToast('error', t('shortlist.full', {maxCount: MAX_SHORTLIST_COUNT}));
    } else {
      dispatch(vehicleShortlisted(vehicle));
    }
  }

  return (
    <IconButton
      icon={isShortlisted ? 'favorite' : 'favorite-border'}
      color={isShortlisted ? 'accent' : 'textPrimary'}
      label={t(isShortlisted ? 'shortlist.remove' : 'shortlist.add', {
        title: vehicle.title,
      })}
      variant={variant}
      isDisabled={!isRestored}
      onPress={toggleVehicle}
      style={style}
    />
  );
}
