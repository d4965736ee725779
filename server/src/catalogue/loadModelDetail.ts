import {and, desc, eq, ne, sql} from 'drizzle-orm';
import type {AppContext} from '../context.js';
import {
  brands,
  colours,
  models,
  photos,
  variants,
} from '../db/schema/catalogue.js';
import {assertFound} from '../http/ApiError.js';
import {memoizeByContext} from '../memoizeByContext.js';
import {
  loadReviewSummary,
  EMPTY_REVIEW_SUMMARY,
} from '../reviews/loadReviewSummary.js';
import type {ModelDetail} from './catalogueSchemas.js';
import {
  modelPriceMin,
  modelSummaryFields,
  selectModelSummaries,
  variantFields,
} from './modelQueries.js';

const SIMILAR_MODEL_COUNT = 6;

const getStatements = memoizeByContext(({db}) => {
  const id = sql.placeholder('id');
  return {
    model: db
      .select({
        ...modelSummaryFields,
        editorVerdict: models.editorVerdict,
        pros: models.pros,
        cons: models.cons,
        brochureUrl: models.brochureUrl,
        updatedAt: models.updatedAt,
      })
      .from(models)
      .innerJoin(brands, eq(brands.id, models.brandId))
      .where(eq(models.id, id))
      .prepare('select_model'),
    variants: db
      .select(variantFields)
      .from(variants)
      .where(eq(variants.modelId, id))
      .orderBy(variants.exShowroomPrice, variants.name)
      .prepare('select_model_variants'),
    colours: db
      .select({
        id: colours.id,
        name: colours.name,
        hex: colours.hex,
        photoUrl: colours.photoUrl,
      })
      .from(colours)
      .where(eq(colours.modelId, id))
      .orderBy(colours.order)
      .prepare('select_model_colours'),
    photos: db
      .select({
        id: photos.id,
        url: photos.url,
        width: photos.width,
        height: photos.height,
        order: photos.order,
        credit: photos.credit,
      })
      .from(photos)
      .where(eq(photos.modelId, id))
      .orderBy(photos.order)
      .prepare('select_model_photos'),
    similarModels: selectModelSummaries(db)
      .where(
        and(
          eq(models.bodyType, sql.placeholder('bodyType')),
          eq(models.status, 'launched'),
          ne(models.id, id),
        ),
      )
      .orderBy(
        sql`abs(${modelPriceMin} - ${sql.placeholder('priceMin')})`,
        desc(models.viewerCount),
        models.id,
      )
      .limit(SIMILAR_MODEL_COUNT)
      .prepare('select_similar_models'),
  };
});

export async function loadModelDetail(
  context: AppContext,
  id: string,
): Promise<ModelDetail> {
  const statements = getStatements(context);
  const [model] = await statements.model.execute({id});
  assertFound(model, `Model ${id}`);
  const [variantRows, colourRows, photoRows, similarModels, reviewSummary] =
    await Promise.all([
      statements.variants.execute({id}),
      statements.colours.execute({id}),
      statements.photos.execute({id}),
      statements.similarModels.execute({
        id,
        bodyType: model.bodyType,
        priceMin: model.priceMin,
      }),
      model.status === 'upcoming'
        ? EMPTY_REVIEW_SUMMARY
        : loadReviewSummary(context, id),
    ]);
  return {
    ...model,
    updatedAt: model.updatedAt.toISOString(),
    shareUrl: `${context.settings.publicUrl}/m/${id}`,
    variants: variantRows,
    colours: colourRows,
    photos: photoRows,
    reviewSummary,
    similarModels,
  };
}
