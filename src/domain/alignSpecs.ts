import {formatSpecValue} from './formatSpecValue';

type Specs = Record<string, {label: string; value: string; unit: string}[]>;

export interface SpecRow {
  label: string;
  /** One entry for each variant; null where the variant lacks the spec. */
  values: (string | null)[];
  isDifferent: boolean;
}

export interface SpecGroup {
  name: string;
  rows: SpecRow[];
}

/** Merges the variants' specs by group and label, in order of first appearance. */
export function alignSpecs(variantSpecs: readonly Specs[]): SpecGroup[] {
  const groups = new Map<string, Map<string, SpecRow['values']>>();
  variantSpecs.forEach((specs, variantIndex) => {
    for (const [name, groupSpecs] of Object.entries(specs)) {
      const rows = groups.get(name) ?? new Map<string, SpecRow['values']>();
      for (const spec of groupSpecs) {
        const values = rows.get(spec.label) ?? variantSpecs.map(() => null);
        values[variantIndex] = formatSpecValue(spec);
        rows.set(spec.label, values);
      }
      groups.set(name, rows);
    }
  });

  return [...groups].map(([name, rows]) => ({
    name,
    rows: [...rows].map(([label, values]) => ({
      label,
      values,
      isDifferent: new Set(values).size > 1,
    })),
  }));
}
