import {useEffect, useEffectEvent} from 'react';
import type {VehicleSnapshot} from '../../domain/vehicleSnapshot';
import {vehicleViewed} from '../../store/shortlistSlice';
import {useAppDispatch} from '../../store/storeHooks';

/** Puts `vehicle` first in Recently viewed. Pass undefined to record nothing. */
export function useRecordView(vehicle: VehicleSnapshot | undefined): void {
  const dispatch = useAppDispatch();
  const recordView = useEffectEvent(
    () => vehicle && dispatch(vehicleViewed(vehicle)),
  );
  useEffect(() => {
    recordView();
  }, [vehicle?.id, vehicle?.price]);
}
