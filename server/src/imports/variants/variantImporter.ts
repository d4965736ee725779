import {randomUUID} from 'node:crypto';
import {brands, models, variants} from '../../db/schema/catalogue.js';
import {upsertRows} from '../../db/upsertRows.js';
import {specSchema} from '../../staff/catalogue/variantInputSchema.js';
import {nameSchema} from '../../staff/staffFieldSchemas.js';
import type {TableRow} from '../csv/readTable.js';
import {toNameKey} from '../csv/textKeys.js';
import type {Importer} from '../Importer.js';
import type {DisplayValues, ImportReport} from '../ImportReport.js';
import {iterateInBatches} from '../iterateInBatches.js';
import {extractKeyFacts} from './extractKeyFacts.js';
import {planModels} from './planModels.js';
import {
  isSpecHeading,
  mergeSpecs,
  parseSpecCell,
  type GroupedSpec,
} from './specCells.js';
import {variantFormat, type VariantValues} from './variantFormat.js';

type Variant = typeof variants.$inferSelect;

const {columns} = variantFormat;
const groupedSpecSchema = specSchema.extend({group: nameSchema});

export const variantImporter: Importer<VariantValues> = {
  name: 'variants',
  pluralName: 'Variants',
  recordType: 'variant',
  format: variantFormat,
  extraExamples: {
    'Engine and gearbox: Power (bhp)': '118',
    'Engine and gearbox: Gearbox': '5-speed manual',
  },
  usesExtraColumn: isSpecHeading,

  async planImport(tx, rows, report) {
    const {newBrands, changedModels, resolveModel} = await planModels(
      tx,
      report,
    );
    const storedVariants = await tx.select().from(variants);
    const storedVariantsByKey = new Map(
      storedVariants.map(row => [getVariantKey(row.modelId, row), row]),
    );
    const changedVariants: Variant[] = [];

    for await (const row of iterateInBatches(rows)) {
      const {rowNumber, values} = row;
      const model = resolveModel(row);
      const key = getVariantKey(model.id, values);
      if (report.checkDuplicate(key, row, columns.name.heading)) {
        continue;
      }
      const stored = storedVariantsByKey.get(key);
      const variant = buildVariant(
        model.id,
        values,
        readSpecs(row, report),
        stored,
      );
      const label = `${values.brandName} ${model.name} ${variant.name} (${variant.fuel}, ${variant.transmission})`;
      const hasChanged = report.addChange(
        {rowNumber, recordType: 'variant', label},
        stored && toDisplayValues(stored),
        toDisplayValues(variant),
      );
      if (hasChanged) {
        changedVariants.push(variant);
        changedModels.add(model);
      }
    }

    return async updatedAt => {
      await upsertRows(tx, brands, newBrands);
      await upsertRows(
        tx,
        models,
        [...changedModels].map(model => ({...model, updatedAt})),
      );
      await upsertRows(tx, variants, changedVariants);
    };
  },
};

function getVariantKey(
  modelId: string,
  {name, fuel, transmission}: Variant | VariantValues,
): string {
  return toNameKey(modelId, name, fuel, transmission);
}

function buildVariant(
  modelId: string,
  values: VariantValues,
  specs: GroupedSpec[],
  stored: Variant | undefined,
): Variant {
  return {
    id: randomUUID(),
    modelId,
    name: values.name,
    fuel: values.fuel,
    transmission: values.transmission,
    seatCount: null,
    mileageKmpl: null,
    rangeKm: null,
    ...stored,
    ...extractKeyFacts(specs),
    specs: mergeSpecs(stored?.specs ?? {}, specs),
    exShowroomPrice: values.exShowroomPrice,
    engineCc: values.engineCc ?? stored?.engineCc ?? null,
    motorKw: values.motorKw ?? stored?.motorKw ?? null,
    lengthMm: values.lengthMm ?? stored?.lengthMm ?? null,
    version: (stored?.version ?? 0) + 1,
  };
}

function readSpecs(
  {rowNumber, extraCells}: TableRow<VariantValues>,
  report: ImportReport,
): GroupedSpec[] {
  const specsByKey = new Map<string, GroupedSpec>();
  for (const {heading, text} of extraCells) {
    const spec = parseSpecCell(heading, text);
    if (!spec) {
      continue;
    }
    const key = `${spec.group}: ${spec.label}`.toLowerCase();
    const issue = groupedSpecSchema.safeParse(spec).error?.issues[0];
    if (issue) {
      const message = `The ${String(issue.path[0])} is invalid. ${issue.message}`;
      report.addError(rowNumber, heading, message);
    } else if (specsByKey.has(key)) {
      const message = 'Another column of this row has the same group and label';
      report.addError(rowNumber, heading, message);
    }
    specsByKey.set(key, spec);
  }
  return [...specsByKey.values()];
}

function toDisplayValues(variant: Variant): DisplayValues {
  const values: DisplayValues = {
    [columns.exShowroomPrice.heading]: variant.exShowroomPrice,
    [columns.engineCc.heading]: variant.engineCc,
    [columns.motorKw.heading]: variant.motorKw,
    [columns.lengthMm.heading]: variant.lengthMm,
  };
  for (const [group, specs] of Object.entries(variant.specs)) {
    for (const {label, value, unit} of specs) {
      values[`${group}: ${label}`] = unit ? `${value} ${unit}` : value;
    }
  }
  return values;
}
