export type FormValues = Record<string, unknown>;

interface MergeResult {
  mergedValues: FormValues;
  /** The fields that both sides changed, to different values. */
  conflictingNames: string[];
}

/** A three-way merge by field, in which `local` wins over `remote`. */
export function mergeChanges(
  base: FormValues,
  local: FormValues,
  remote: FormValues,
): MergeResult {
  const changedNames = Object.keys(local).filter(
    name => !areEqual(local[name], base[name]),
  );
  return {
    mergedValues: {
      ...remote,
      ...Object.fromEntries(changedNames.map(name => [name, local[name]])),
    },
    conflictingNames: changedNames.filter(
      name =>
        !areEqual(remote[name], base[name]) &&
        !areEqual(remote[name], local[name]),
    ),
  };
}

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
