import {randomUUID} from 'node:crypto';
import type {Transaction} from '../../db/database.js';
import {brands, models} from '../../db/schema/catalogue.js';
import type {TableRow} from '../csv/readTable.js';
import {toNameKey} from '../csv/textKeys.js';
import type {ImportReport} from '../ImportReport.js';
import {variantFormat, type VariantValues} from './variantFormat.js';

type VariantRow = TableRow<VariantValues>;
type Brand = typeof brands.$inferInsert & {id: string};

export type PlannedModel = Pick<
  typeof models.$inferSelect,
  'id' | 'brandId' | 'name' | 'vehicleType' | 'bodyType' | 'status' | 'version'
>;

export interface ModelPlan {
  newBrands: Brand[];
  /** The models that are new, or whose body type changes. */
  changedModels: Set<PlannedModel>;
  /** Finds or creates the brand and model that `row` names. */
  resolveModel(row: VariantRow): PlannedModel;
}

const BODY_TYPE_HEADING = variantFormat.columns.bodyType.heading;

export async function planModels(
  tx: Transaction,
  report: ImportReport,
): Promise<ModelPlan> {
  const storedBrands = await tx.select().from(brands);
  const {id, brandId, name, vehicleType, bodyType, status, version} = models;
  const storedModels = await tx
    .select({id, brandId, name, vehicleType, bodyType, status, version})
    .from(models);
  const brandsByKey = new Map<string, Brand>(
    storedBrands.map(row => [toNameKey(row.vehicleType, row.name), row]),
  );
  const storedModelsByKey = new Map(
    storedModels.map(row => [toNameKey(row.brandId, row.name), row]),
  );
  const resolvedModelsByKey = new Map<
    string,
    {model: PlannedModel; firstRowNumber: number}
  >();
  const newBrands: Brand[] = [];
  const changedModels = new Set<PlannedModel>();

  function resolveBrand({rowNumber, values}: VariantRow): Brand {
    const key = toNameKey(values.vehicleType, values.brandName);
    let brand = brandsByKey.get(key);
    if (!brand) {
      const {brandName: name, vehicleType} = values;
      brand = {id: randomUUID(), name, vehicleType};
      brandsByKey.set(key, brand);
      newBrands.push(brand);
      report.addCreation({
        rowNumber,
        recordType: 'brand',
        label: `${name} (${vehicleType})`,
      });
    }
    return brand;
  }

  function resolveModel(row: VariantRow): PlannedModel {
    const {rowNumber, values} = row;
    const brand = resolveBrand(row);
    const key = toNameKey(brand.id, values.modelName);
    const resolved = resolvedModelsByKey.get(key);
    if (resolved) {
      if (resolved.model.bodyType !== values.bodyType) {
        report.addError(
          rowNumber,
          BODY_TYPE_HEADING,
          `Row ${resolved.firstRowNumber} gives this model the body type ${resolved.model.bodyType}`,
        );
      }
      return resolved.model;
    }

    const storedModel = storedModelsByKey.get(key);
    const model: PlannedModel = {
      id: storedModel?.id ?? randomUUID(),
      brandId: brand.id,
      name: storedModel?.name ?? values.modelName,
      vehicleType: values.vehicleType,
      bodyType: values.bodyType,
      status: storedModel?.status ?? 'launched',
      version: storedModel?.version ?? 0,
    };
    resolvedModelsByKey.set(key, {model, firstRowNumber: rowNumber});
    const hasChanged = report.addChange(
      {rowNumber, recordType: 'model', label: `${brand.name} ${model.name}`},
      storedModel && {[BODY_TYPE_HEADING]: storedModel.bodyType},
      {[BODY_TYPE_HEADING]: model.bodyType},
    );
    if (hasChanged) {
      model.version += 1;
      changedModels.add(model);
    }
    return model;
  }

  return {newBrands, changedModels, resolveModel};
}
