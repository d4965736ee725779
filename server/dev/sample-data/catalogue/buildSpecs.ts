import {z} from 'zod';
import type {Specs} from '../../../src/db/schema/catalogue.js';
import {vehicleType} from '../../../src/db/schema/enums.js';
import {readJsonFile} from '../dataFiles.js';
import {
  featuresSchema,
  trimSchema,
  type BrandRecord,
  type ModelRecord,
  type Powertrain,
  type VariantRecord,
} from './brandFileSchema.js';

type SpecEntry = [label: string, value?: string | number, unit?: string];

const BHP_PER_KW = 1.341;

const equipment = readJsonFile(
  'equipment.json',
  z.record(
    z.enum(vehicleType.enumValues),
    z.object({
      groups: z.record(z.string(), z.array(z.string())),
      levels: z.record(z.string(), z.record(trimSchema, featuresSchema)),
    }),
  ),
);

/** Every model uses the same groups and labels, so that Compare aligns its rows. */
export function buildSpecs(
  brand: BrandRecord,
  model: ModelRecord,
  variant: VariantRecord,
  powertrain: Powertrain,
): Specs {
  const {groups, levels} = equipment[brand.vehicleType];
  const features = {
    ...levels[model.equipment]?.[variant.trim],
    ...model.features,
    ...variant.features,
  };
  const featureGroups = Object.entries(groups).map(
    ([group, labels]) =>
      [group, toSpecs(labels.map(label => [label, features[label]]))] as const,
  );
  return {
    'Engine and gearbox': toSpecs(getEngineEntries(powertrain)),
    'Economy and range': toSpecs(getEconomyEntries(powertrain)),
    Dimensions: toSpecs(getDimensionEntries(model)),
    ...Object.fromEntries(featureGroups),
  };
}

function getEngineEntries(powertrain: Powertrain): SpecEntry[] {
  if (powertrain.fuel === 'electric') {
    return [
      ['Motor', powertrain.motorKw, 'kW'],
      ['Power', Math.round(powertrain.motorKw * BHP_PER_KW), 'bhp'],
      ['Torque', powertrain.torqueNm, 'Nm'],
      ['Gearbox', 'Single-speed'],
    ];
  }
  return [
    ['Displacement', powertrain.engineCc, 'cc'],
    ['Power', powertrain.powerBhp, 'bhp'],
    ['Torque', powertrain.torqueNm, 'Nm'],
    ['Gearbox', powertrain.gearbox],
  ];
}

function getEconomyEntries(powertrain: Powertrain): SpecEntry[] {
  if (powertrain.fuel === 'electric') {
    return [
      ['Range', powertrain.rangeKm, 'km'],
      ['Battery', powertrain.batteryKwh, 'kWh'],
      ['Charging to 80%', powertrain.chargingMinutes, 'min'],
    ];
  }
  const mileageUnit = powertrain.fuel === 'cng' ? 'km/kg' : 'kmpl';
  return [
    ['Mileage', powertrain.mileageKmpl, mileageUnit],
    ['Fuel tank', powertrain.tankLitres, 'litres'],
  ];
}

function getDimensionEntries({dimensions}: ModelRecord): SpecEntry[] {
  return [
    ['Length', dimensions.lengthMm, 'mm'],
    ['Width', dimensions.widthMm, 'mm'],
    ['Height', dimensions.heightMm, 'mm'],
    ['Wheelbase', dimensions.wheelbaseMm, 'mm'],
    ['Ground clearance', dimensions.groundClearanceMm, 'mm'],
    ['Boot space', dimensions.bootLitres, 'litres'],
    ['Seats', dimensions.seatCount],
    ['Seat height', dimensions.seatHeightMm, 'mm'],
    ['Kerb weight', dimensions.kerbWeightKg, 'kg'],
  ];
}

function toSpecs(entries: SpecEntry[]): Specs[string] {
  return entries
    .filter(([, value]) => value !== undefined)
    .map(([label, value, unit = '']) => ({label, value: String(value), unit}));
}
