import {z} from 'zod';
import {priceLabel} from '../db/schema/listings.js';

export const priceLabelSchema = z
  .enum(priceLabel.enumValues)
  .meta({id: 'PriceLabel'});

export const priceEstimateSchema = z
  .object({
    estimatedPrice: z.number(),
    lowerBound: z.number(),
    upperBound: z.number(),
    comparableCount: z.int().describe('Each is from a different seller'),
  })
  .meta({
    id: 'PriceEstimate',
    description: 'The range holds about 80% of the prices of similar vehicles',
  });

export type PriceLabel = z.infer<typeof priceLabelSchema>;
export type PriceEstimate = z.infer<typeof priceEstimateSchema>;
