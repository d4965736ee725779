import type {ResourceCallbacks} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';

type Specs = Schemas['StaffVariant']['specs'];

/** The form holds the groups as an array, so that they can be renamed and moved. */
interface SpecGroup {
  name: string;
  specs: Specs[string];
}

export const variantCallbacks: ResourceCallbacks = {
  resource: 'variants',
  afterRead: async (variant: Schemas['StaffVariant']) => ({
    ...variant,
    specGroups: Object.entries(variant.specs).map(([name, specs]) => ({
      name,
      specs,
    })),
  }),
  beforeSave: async (values: {specGroups?: SpecGroup[]}) => ({
    ...values,
    specs: toSpecs(values.specGroups),
  }),
};

/** Groups of the same name are joined, and empty ones dropped. */
function toSpecs(groups: SpecGroup[] = []): Specs {
  const specsByGroup = new Map<string, Specs[string]>();
  for (const group of groups) {
    const name = group.name.trim();
    for (const spec of group.specs) {
      specsByGroup.set(name, [
        ...(specsByGroup.get(name) ?? []),
        // An emptied input holds null.
        {...spec, unit: spec.unit ?? ''},
      ]);
    }
  }
  return Object.fromEntries(specsByGroup);
}
