import type {Schemas} from '../../../api/apiTypes';

/** A choice that is not made yet is null. `phone` is the text as typed. */
export interface BookingFormValues {
  modelId: string | null;
  variantId: string | null;
  dealerId: string | null;
  date: string | null;
  slot: Schemas['BookingSlot'] | null;
  name: string;
  phone: string;
}
