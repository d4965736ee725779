type Position = readonly [x: number, y: number];

/** Encodes a line or ring as SVG path data. Relative steps halve its length. */
export function encodePath(
  [start, ...positions]: readonly Position[],
  isClosed: boolean,
): string {
  const steps = positions.flatMap(([x, y], index) => {
    const [previousX, previousY] = positions[index - 1] ?? start ?? [x, y];
    return x === previousX && y === previousY
      ? []
      : [x - previousX, y - previousY];
  });
  if (!start || steps.length === 0) {
    return '';
  }
  const pathData = `M${start.join(' ')}l${steps.join(' ')}`;
  return pathData.replaceAll(' -', '-') + (isClosed ? 'z' : '');
}
