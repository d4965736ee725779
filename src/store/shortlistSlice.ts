import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {VehicleSnapshot} from '../domain/vehicleSnapshot';
import {signedOut} from './sessionSlice';

/** The most models that one request can refresh. */
export const MAX_SHORTLIST_COUNT = 50;

const MAX_RECENTLY_VIEWED_COUNT = 10;

/** Both lists have their newest entry first. */
interface ShortlistState {
  vehicles: VehicleSnapshot[];
  recentlyViewed: VehicleSnapshot[];
}

const initialState: ShortlistState = {vehicles: [], recentlyViewed: []};

export const shortlistSlice = createSlice({
  name: 'shortlist',
  initialState,
  reducers: {
    vehicleShortlisted(state, {payload}: PayloadAction<VehicleSnapshot>) {
      state.vehicles = [payload, ...omitVehicle(state.vehicles, payload.id)];
    },
    vehicleUnshortlisted(state, action: PayloadAction<string>) {
      state.vehicles = omitVehicle(state.vehicles, action.payload);
    },
    vehicleViewed(state, {payload}: PayloadAction<VehicleSnapshot>) {
      state.recentlyViewed = [
        payload,
        ...omitVehicle(state.recentlyViewed, payload.id),
      ].slice(0, MAX_RECENTLY_VIEWED_COUNT);
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.recentlyViewed = [];
    }),
});

export const {vehicleShortlisted, vehicleUnshortlisted, vehicleViewed} =
  shortlistSlice.actions;

function omitVehicle(
  vehicles: VehicleSnapshot[],
  id: string,
): VehicleSnapshot[] {
  return vehicles.filter(vehicle => vehicle.id !== id);
}
