/** Returns null if any amount is null, so that a partial sum never passes for a total. */
export function sumAmounts(
  items: ReadonlyArray<{amount: number | null}>,
): number | null {
  return items.reduce<number | null>(
    (sum, {amount}) => (sum === null || amount === null ? null : sum + amount),
    0,
  );
}
