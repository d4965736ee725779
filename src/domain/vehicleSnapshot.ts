import type {components} from '../api/generated/schema';
import {formatListingTitle} from './formatListingTitle';

type Schemas = components['schemas'];

/** What the device keeps of a model or listing, to show it without the server. */
export interface VehicleSnapshot {
  kind: 'model' | 'listing';
  id: string;
  vehicleType: Schemas['VehicleType'];
  title: string;
  coverUrl: string | null;
  /** A model's starting price or a listing's asking price, when the snapshot was taken. */
  price: number | null;
}

export function createModelSnapshot(
  model: Schemas['ModelSummary'],
): VehicleSnapshot {
  const {id, vehicleType, coverUrl, priceMin} = model;
  return {
    kind: 'model',
    id,
    vehicleType,
    title: `${model.brandName} ${model.name}`,
    coverUrl,
    price: priceMin,
  };
}

export function createListingSnapshot(
  listing: Schemas['ListingSummary'],
): VehicleSnapshot {
  const {id, vehicleType, coverUrl, price} = listing;
  return {
    kind: 'listing',
    id,
    vehicleType,
    title: formatListingTitle(listing),
    coverUrl,
    price,
  };
}
