import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../http/fieldSchemas.js';

export const reviewInputSchema = z
  .object({stars: z.int().min(1).max(5), text: createTextSchema(20, 2_000)})
  .meta({id: 'ReviewInput'});

export const reviewSchema = z
  .object({
    id: idSchema,
    modelId: idSchema,
    stars: z.int(),
    text: z.string(),
    displayName: z.string(),
    isOwn: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({id: 'Review'});

export const ownReviewSchema = z
  .object({
    ...reviewSchema.shape,
    modelName: z.string(),
    brandName: z.string(),
    coverUrl: z.string().nullable(),
  })
  .meta({id: 'OwnReview'});

export type Review = z.infer<typeof reviewSchema>;
