const BOUND_KEYWORDS = [
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
] as const;

type Bounds = Partial<Record<(typeof BOUND_KEYWORDS)[number], number>>;

interface Schema extends Bounds {
  $ref?: string;
  allOf?: Schema[];
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
}

type Schemas = Record<string, Schema>;

/** Returns the bounds of each bounded property, by schema name and property name. */
export function extractLimits(
  schemas: Schemas,
): Record<string, Record<string, Bounds>> {
  return mapToNonEmptyValues(schemas, schema => {
    const properties: Schemas = Object.assign(
      {},
      ...listSubschemas(schema, schemas).map(subschema => subschema.properties),
    );
    return mapToNonEmptyValues(properties, property =>
      extractBounds(listSubschemas(property, schemas)),
    );
  });
}

/** Expands references, extensions (`allOf`) and nullable unions (`anyOf`). */
function listSubschemas(schema: Schema, schemas: Schemas): Schema[] {
  const referencedSchema =
    schema.$ref && schemas[schema.$ref.replace('#/components/schemas/', '')];
  const children = [
    ...(referencedSchema ? [referencedSchema] : []),
    ...(schema.allOf ?? []),
    ...(schema.anyOf ?? []),
  ];
  return [...children.flatMap(child => listSubschemas(child, schemas)), schema];
}

function extractBounds(subschemas: Schema[]): Bounds {
  const bounds: Bounds = {};
  for (const subschema of subschemas) {
    for (const keyword of BOUND_KEYWORDS) {
      const value = subschema[keyword];
      // zod bounds every integer by the safe range, which is no product limit.
      if (value !== undefined && Math.abs(value) < Number.MAX_SAFE_INTEGER) {
        bounds[keyword] = value;
      }
    }
  }
  return bounds;
}

function mapToNonEmptyValues<Input, Output extends object>(
  record: Record<string, Input>,
  transform: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record)
      .map(([key, value]) => [key, transform(value)] as const)
      .filter(([, value]) => Object.keys(value).length > 0),
  );
}
