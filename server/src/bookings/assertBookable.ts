import {and, eq} from 'drizzle-orm';
import {addDays, getIndiaDate} from '../calendar.js';
import type {Transaction} from '../db/database.js';
import {models, variants} from '../db/schema/catalogue.js';
import {dealers} from '../db/schema/dealers.js';
import {matchVerifiedDealers} from '../dealers/dealerQueries.js';
import {ApiError, createFieldError} from '../http/ApiError.js';
import type {CreateBookingRequest} from './bookingSchemas.js';

const MAX_DAYS_AHEAD = 30;

/** Checks the date, variant and dealer, and keeps both rows from being deleted. */
export async function assertBookable(
  tx: Transaction,
  {date, variantId, dealerId}: CreateBookingRequest,
  now: Date,
): Promise<void> {
  const firstDate = getIndiaDate(addDays(now, 1));
  const lastDate = getIndiaDate(addDays(now, MAX_DAYS_AHEAD));
  if (date < firstDate || date > lastDate) {
    throw createFieldError(
      'date',
      'INVALID',
      `Must be from ${firstDate} to ${lastDate}`,
    );
  }

  const [model] = await tx
    .select({brandId: models.brandId, status: models.status})
    .from(variants)
    .innerJoin(models, eq(models.id, variants.modelId))
    .where(eq(variants.id, variantId))
    .for('key share');
  if (!model) {
    throw createFieldError('variantId', 'NOT_FOUND', 'No such variant');
  }
  if (model.status !== 'launched') {
    throw new ApiError(
      'MODEL_NOT_LAUNCHED',
      `The model of variant ${variantId} is ${model.status}`,
    );
  }

  const [dealer] = await tx
    .select({brandIds: dealers.brandIds})
    .from(dealers)
    .where(and(matchVerifiedDealers(), eq(dealers.id, dealerId)))
    .for('key share');
  if (!dealer) {
    throw createFieldError('dealerId', 'NOT_FOUND', 'No such verified dealer');
  }
  if (!dealer.brandIds.includes(model.brandId)) {
    throw createFieldError(
      'dealerId',
      'INVALID',
      `Must be a dealer of brand ${model.brandId}`,
    );
  }
}
