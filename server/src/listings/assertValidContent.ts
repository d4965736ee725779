import {and, eq, ne} from 'drizzle-orm';
import {getIndiaYear} from '../calendar.js';
import {findCityOrThrow} from '../cities/findCityOrThrow.js';
import type {Transaction} from '../db/database.js';
import {brands, models, variants} from '../db/schema/catalogue.js';
import {createFieldError} from '../http/ApiError.js';
import type {ListingContent} from './listingContent.js';

/** Checks the rules that need the clock or the database; throws a 422 naming the field. */
export async function assertValidContent(
  tx: Transaction,
  content: ListingContent,
  now: Date,
): Promise<void> {
  assertValidYear(content.year, now);
  assertIdOrName(content, 'brandId', 'customBrandName');
  assertIdOrName(content, 'modelId', 'customModelName');
  await findCityOrThrow(tx, content.city);
  await assertBrandMatches(tx, content);
  await assertModelMatches(tx, content);
  await assertVariantMatches(tx, content);
}

export function assertValidYear(year: number, now: Date): void {
  const currentYear = getIndiaYear(now);
  if (year > currentYear) {
    throw createFieldError(
      'year',
      'TOO_LARGE',
      `Must be at most ${currentYear}`,
    );
  }
}

function assertIdOrName(
  content: ListingContent,
  idField: 'brandId' | 'modelId',
  nameField: 'customBrandName' | 'customModelName',
): void {
  if (!content[idField] && !content[nameField]) {
    throw createFieldError(
      idField,
      'REQUIRED',
      `Required without ${nameField}`,
    );
  }
  if (content[idField] && content[nameField]) {
    throw createFieldError(nameField, 'INVALID', `Not allowed with ${idField}`);
  }
}

async function assertBrandMatches(
  tx: Transaction,
  {brandId, vehicleType}: ListingContent,
): Promise<void> {
  if (!brandId) {
    return;
  }
  const brand = and(
    eq(brands.id, brandId),
    eq(brands.vehicleType, vehicleType),
  );
  if ((await tx.$count(brands, brand)) === 0) {
    throw createFieldError(
      'brandId',
      'NOT_FOUND',
      `Must be a ${vehicleType} brand`,
    );
  }
}

async function assertModelMatches(
  tx: Transaction,
  {brandId, modelId}: ListingContent,
): Promise<void> {
  if (!modelId) {
    return;
  }
  const [model] = await tx
    .select({brandId: models.brandId})
    .from(models)
    .where(and(eq(models.id, modelId), ne(models.status, 'upcoming')));
  if (model?.brandId !== brandId) {
    throw createFieldError(
      'modelId',
      'NOT_FOUND',
      'Must be a launched or discontinued model of brandId',
    );
  }
}

async function assertVariantMatches(
  tx: Transaction,
  {modelId, variantId}: ListingContent,
): Promise<void> {
  if (!variantId) {
    return;
  }
  const [variant] = await tx
    .select({modelId: variants.modelId})
    .from(variants)
    .where(eq(variants.id, variantId));
  if (variant?.modelId !== modelId) {
    throw createFieldError(
      'variantId',
      'NOT_FOUND',
      'Must be a variant of modelId',
    );
  }
}
