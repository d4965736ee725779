import type {Schemas} from '../../api/apiTypes';

type ChargeRule = Required<Schemas['StaffChargeRule']>;

export const CHARGE_TYPE_LABELS: Record<ChargeRule['chargeType'], string> = {
  roadTax: 'Road tax',
  cess: 'Cess',
  stateFee: 'State fee',
  parkingFee: 'Parking fee',
  registration: 'Registration',
  smartCard: 'Smart card',
  numberPlate: 'Number plate',
  hypothecation: 'Hypothecation',
  tcs: 'TCS',
  fastag: 'FASTag',
  ownDamage: 'Own-damage insurance',
  thirdParty: 'Third-party insurance',
  insuranceGst: 'GST on insurance',
};

export const BAND_MEASURE_LABELS: Record<ChargeRule['bandMeasure'], string> = {
  exShowroomPrice: 'Ex-showroom price (₹)',
  engineCc: 'Engine (cc)',
  motorKw: 'Motor (kW)',
};

export const RATE_BASE_LABELS: Record<ChargeRule['rateBase'], string> = {
  exShowroomPrice: 'ex-showroom price',
  preGstPrice: 'price before GST',
  insuredValue: 'insured value',
  roadTax: 'road tax',
  premium: 'premium',
};

export const CONFIDENCE_LABELS: Record<ChargeRule['confidence'], string> = {
  sourced: 'Published source',
  derived: 'Derived',
  secondHand: 'Second-hand',
  unverified: 'Unverified',
};
