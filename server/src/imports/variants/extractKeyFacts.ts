import {variantInputSchema} from '../../staff/catalogue/variantInputSchema.js';
import type {GroupedSpec} from './specCells.js';

type KeyFactName = keyof typeof SPEC_PATTERNS;

const SPEC_PATTERNS = {
  seatCount: {
    label: /^(?:seats|seating|seating capacity)$/i,
    unit: /^(?:seats?|seater|persons?)?$/i,
  },
  mileageKmpl: {
    label: /\b(?:mileage|fuel economy|fuel efficiency)\b/i,
    unit: /^(?:kmpl|km\/l|km\/kg)$/i,
  },
  rangeKm: {label: /\brange\b/i, unit: /^km$/i},
};

/** Reads the figures on a model's card from `specs`, the first valid one of each. */
export function extractKeyFacts(
  specs: GroupedSpec[],
): Partial<Record<KeyFactName, number>> {
  const keyFacts: Partial<Record<KeyFactName, number>> = {};
  for (const name of Object.keys(SPEC_PATTERNS) as KeyFactName[]) {
    const {label, unit} = SPEC_PATTERNS[name];
    const value = specs
      .filter(spec => label.test(spec.label) && unit.test(spec.unit))
      .map(spec => Number(spec.value))
      .find(amount => variantInputSchema.shape[name].safeParse(amount).success);
    if (value !== undefined) {
      keyFacts[name] = value;
    }
  }
  return keyFacts;
}
