import type {Specs} from '../../db/schema/catalogue.js';
import {parseQuantity} from '../csv/parseNumbers.js';

const SPEC_HEADING_PATTERN = /^([^:]+?) ?: ?(.+?)(?: ?\(([^()]*)\))?$/;
const NO_VALUE_PATTERN = /^(?:[-–—]+|#?n\/a|nan)$/i;
const WHOLE_NUMBER_PATTERN = /^(\d+)\.0+$/;
const UNIT_PATTERN = /^[\p{L}/]*$/u;

export type GroupedSpec = Specs[string][number] & {group: string};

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
  const groups = Object.entries(structuredClone(storedSpecs));
  for (const {group, ...spec} of newSpecs) {
    const specs = groups.find(([name]) => isSameName(name, group))?.[1];
    const storedSpec = specs?.find(({label}) => isSameName(label, spec.label));
    if (!specs) {
      groups.push([group, [spec]]);
    } else if (!storedSpec) {
      specs.push(spec);
    } else {
      storedSpec.value = spec.value;
      if (!isSameName(storedSpec.unit, spec.unit)) {
        storedSpec.unit = spec.unit;
      }
    }
  }
  return Object.fromEntries(groups);
}

function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}
