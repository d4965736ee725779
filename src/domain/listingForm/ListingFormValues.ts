import type {components} from '../../api/generated/schema';

type Schemas = components['schemas'];

export type ListingFormStep = 'details' | 'photos';

/** A brand, model or variant. `id` is null for a name that the seller typed. */
export interface CatalogueChoice {
  id: string | null;
  name: string;
}

export interface ListingPhoto {
  id: string;
  /** Relative to the document directory; null for a photo that is only on the server. */
  path: string | null;
  /** The media path on the server; null until the upload succeeds. */
  url: string | null;
}

/** Numbers stay as typed, so that a draft also keeps invalid input. */
export interface ListingFormValues {
  vehicleType: Schemas['VehicleType'];
  brand: CatalogueChoice | null;
  model: CatalogueChoice | null;
  variant: CatalogueChoice | null;
  transmission: Schemas['Transmission'] | null;
  year: string;
  kmDriven: string;
  fuel: Schemas['Fuel'] | null;
  owners: number | null;
  city: string | null;
  price: string;
  /** The first is the cover. */
  photos: ListingPhoto[];
  description: string;
  contactPreference: Schemas['ContactPreference'];
}

export type ListingFieldName = keyof ListingFormValues;

/** The body of a create or update request, without the listing's id. */
export type ListingContent = Omit<Schemas['CreateListingRequest'], 'id'>;

export type VehicleFacts = Pick<
  ListingContent,
  'year' | 'kmDriven' | 'fuel' | 'transmission' | 'owners'
>;
