import type {Specs} from '../../db/schema/catalogue.js';
import {parseQuantity} from '../csv/parseNumbers.js';

const SPEC_HEADING_PATTERN = /^([^:]+?) ?: ?(.+?)(?: ?\(([^()]*)\))?$/;
const NO_VALUE_PATTERN = /^(?:[-–—]+|#?n\/a|nan)$/i;
const WHOLE_NUMBER_PATTERN = /^(\d+)\.0+$/;
const UNIT_PATTERN = /^[\p{L}/]*$/u;

type Spec = Specs[string][number];

export type GroupedSpec = Spec & {group: string};

export function isSpecHeading(heading: string): boolean {
  return SPEC_HEADING_PATTERN.test(heading);
}

/**
 * Reads a cell under `Group: Label (unit)`. A number that names another unit than the
 * heading keeps its own. Returns undefined for any other heading, or for `-`.
 */
export function parseSpecCell(
  heading: string,
  text: string,
): GroupedSpec | undefined {
  const [, group, label, unit = ''] = SPEC_HEADING_PATTERN.exec(heading) ?? [];
  if (!group || !label || NO_VALUE_PATTERN.test(text)) {
    return undefined;
  }
  const quantity = unit ? parseQuantity(text) : undefined;
  if (!quantity || !UNIT_PATTERN.test(quantity.unit)) {
    return {
      group,
      label,
      value: text.replace(WHOLE_NUMBER_PATTERN, '$1'),
      unit,
    };
  }
  const hasOwnUnit = quantity.unit && !isSameName(quantity.unit, unit);
  return {
    group,
    label,
    value: String(quantity.amount),
    unit: hasOwnUnit ? quantity.unit : unit,
  };
}

/** Replaces or appends each of `newSpecs`. Stored specs keep their order and spelling. */
export function mergeSpecs(storedSpecs: Specs, newSpecs: GroupedSpec[]): Specs {
  const groups = new Map<string, {name: string; specs: Map<string, Spec>}>();
  const addSpec = (name: string, {label, value, unit}: Spec): void => {
    const groupKey = name.toLowerCase();
    const group = groups.get(groupKey) ?? {
      name,
      specs: new Map<string, Spec>(),
    };
    groups.set(groupKey, group);
    const labelKey = label.toLowerCase();
    const stored = group.specs.get(labelKey);
    group.specs.set(labelKey, {
      label: stored?.label ?? label,
      value,
      unit: stored && isSameName(stored.unit, unit) ? stored.unit : unit,
    });
  };
  for (const [name, specs] of Object.entries(storedSpecs)) {
    specs.forEach(spec => addSpec(name, spec));
  }
  newSpecs.forEach(spec => addSpec(spec.group, spec));
  return Object.fromEntries(
    [...groups.values()].map(({name, specs}) => [name, [...specs.values()]]),
  );
}

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}
