import {z} from 'zod';
import {BODY_TYPES} from '../../staff/catalogue/bodyTypes.js';
import {
  engineCcSchema,
  lengthMmSchema,
  motorKwSchema,
} from '../../staff/catalogue/variantInputSchema.js';
import {nameSchema, priceSchema} from '../../staff/staffFieldSchemas.js';
import {
  createChoiceCellSchema,
  createOptionalCellSchema,
  createQuantityCellSchema,
  priceCellSchema,
  vehicleTypeCellSchema,
} from '../csv/cellSchemas.js';
import type {TableFormat} from '../csv/readTable.js';

const rowSchema = z
  .object({
    brandName: nameSchema,
    modelName: nameSchema,
    vehicleType: vehicleTypeCellSchema,
    bodyType: createChoiceCellSchema({
      hatchback: ['hatch'],
      sedan: ['saloon', 'compact sedan'],
      suv: ['compact SUV'],
      muv: ['MPV'],
      coupe: ['coupé'],
      pickup: ['pickup truck'],
      commuter: [],
      sports: ['sport', 'sports bike'],
      street: ['naked'],
      cruiser: [],
      adventure: ['ADV'],
      scooter: [],
    }),
    name: nameSchema,
    fuel: createChoiceCellSchema({
      petrol: ['gasoline'],
      diesel: [],
      cng: ['petrol + CNG'],
      electric: ['EV'],
      hybrid: ['strong hybrid', 'petrol hybrid'],
    }),
    transmission: createChoiceCellSchema({
      manual: ['MT'],
      automatic: ['auto', 'AT', 'AMT', 'CVT', 'DCT'],
    }),
    exShowroomPrice: priceCellSchema
      .refine(
        price => price >= 1_000,
        'Is too low for rupees. For a price in lakh, add the word: 5.49 Lakh',
      )
      .pipe(priceSchema),
    engineCc: createOptionalCellSchema(
      createQuantityCellSchema(['cc'])
        .transform(Math.round)
        .pipe(engineCcSchema),
    ),
    motorKw: createOptionalCellSchema(
      createQuantityCellSchema(['kW']).pipe(motorKwSchema),
    ),
    lengthMm: createOptionalCellSchema(
      createQuantityCellSchema(['mm'])
        .transform(Math.round)
        .pipe(lengthMmSchema),
    ),
  })
  .superRefine(
    ({vehicleType, bodyType}, refinement) => {
      if (!BODY_TYPES[vehicleType].includes(bodyType)) {
        refinement.addIssue({
          code: 'custom',
          path: ['bodyType'],
          message: `For a ${vehicleType}, must be one of ${BODY_TYPES[vehicleType].join(', ')}`,
        });
      }
    },
    {when: ({issues}) => issues.length === 0},
  );

export type VariantValues = z.infer<typeof rowSchema>;

export const variantFormat: TableFormat<VariantValues> = {
  rowSchema,
  columns: {
    brandName: {heading: 'Brand', aliases: ['Make'], example: 'Tata'},
    modelName: {heading: 'Model', example: 'Nexon'},
    vehicleType: {heading: 'Vehicle type', example: 'Car'},
    bodyType: {heading: 'Body type', example: 'SUV'},
    name: {heading: 'Variant', example: 'Smart'},
    fuel: {heading: 'Fuel', aliases: ['Fuel type'], example: 'Petrol'},
    transmission: {heading: 'Transmission', example: 'Manual'},
    exShowroomPrice: {
      heading: 'Ex-showroom price',
      aliases: ['Ex-showroom price (Rs)', 'Ex-showroom price (INR)'],
      example: '7,31,890',
    },
    engineCc: {heading: 'Engine cc', isOptional: true, example: '1199'},
    motorKw: {heading: 'Motor kW', isOptional: true, example: ''},
    lengthMm: {heading: 'Length mm', isOptional: true, example: '3995'},
  },
};
