import {z} from 'zod';
import {mobilePhoneSchema} from '../../http/phoneSchemas.js';
import {dealerInputSchema} from '../../staff/dealers/dealerInputSchema.js';
import {
  createChoiceCellSchema,
  createOptionalCellSchema,
  createQuantityCellSchema,
  phoneCellSchema,
  vehicleTypeCellSchema,
} from '../csv/cellSchemas.js';
import type {TableFormat} from '../csv/readTable.js';

const {name, addressText, lat, lng, phone, hours} = dealerInputSchema.shape;

const rowSchema = z.object({
  name,
  brandNames: z
    .string()
    .transform(text => text.split(/ ?[|,;] ?/).filter(Boolean))
    .pipe(z.array(z.string()).min(1).max(20)),
  vehicleType: vehicleTypeCellSchema,
  addressText,
  cityName: z.string().max(100),
  lat: createQuantityCellSchema(['degrees', '°', 'N', '°N']).pipe(lat),
  lng: createQuantityCellSchema(['degrees', '°', 'E', '°E']).pipe(lng),
  phone: phoneCellSchema.pipe(phone),
  loginPhone: createOptionalCellSchema(phoneCellSchema.pipe(mobilePhoneSchema)),
  hours,
  verified: createChoiceCellSchema({
    yes: ['y', 'true', '1'],
    no: ['n', 'false', '0'],
  }).transform(choice => choice === 'yes'),
});

export type DealerValues = z.infer<typeof rowSchema>;

export const dealerFormat: TableFormat<DealerValues> = {
  rowSchema,
  columns: {
    name: {
      heading: 'Name',
      aliases: ['Dealer name'],
      example: 'Example Motors',
    },
    brandNames: {heading: 'Brands', aliases: ['Brand'], example: 'Tata'},
    vehicleType: {heading: 'Vehicle type', example: 'Car'},
    addressText: {heading: 'Address', example: '12, FC Road, Shivajinagar'},
    cityName: {heading: 'City', example: 'Pune'},
    lat: {heading: 'Latitude', aliases: ['Lat'], example: '18.5236'},
    lng: {heading: 'Longitude', aliases: ['Lng', 'Long'], example: '73.8411'},
    phone: {heading: 'Phone', example: '020 0000 0001'},
    loginPhone: {heading: 'Login phone', isOptional: true, example: ''},
    hours: {heading: 'Hours', example: 'Mon to Sat, 10 am to 7 pm'},
    verified: {heading: 'Verified', example: 'No'},
  },
};
