export function toChoices(
  labels: Record<string, string>,
): Array<{id: string; name: string}> {
  return Object.entries(labels).map(([id, name]) => ({id, name}));
}
