import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';

/** Returns a function that names a slot with its hours: Morning, 10 – 12. */
export function useSlotLabel(): (slot: Schemas['BookingSlot']) => string {
  const {t} = useTranslation();
  return slot =>
    `${t(`bookings.slots.${slot}.name`)}, ${t(`bookings.slots.${slot}.hours`)}`;
}
