import {containsPoint, type Point, type Rectangle} from './projection';

/** A place name at a position in dp. Rank 0 is a metro, 7 a small locality. */
export interface MapLabel extends Point {
  name: string;
  rank: number;
}

export interface PlacedLabel extends MapLabel {
  fontSize: number;
  box: Rectangle;
}

interface PlacementOptions {
  zoom: number;
  /** Labels positioned outside this rectangle are dropped. */
  area: Rectangle;
  /** Rectangles that no label may cover, such as pins. */
  obstacles: readonly Rectangle[];
}

/** The zoom from which labels appear, indexed by rank. */
const LABEL_MIN_ZOOMS = [0, 5, 6, 7, 8.3, 9.5, 9.8, 10.2];

const LAST_CITY_RANK = 2;
/** A city's name moves below or above a pin that covers it. */
const CITY_VERTICAL_OFFSETS = [0, 16, -16, 32, -32];
/** Poppins' mean character width, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const HORIZONTAL_PADDING = 7;
const VERTICAL_PADDING = 6;

/** Places labels in rank order and drops each one that would overlap another. */
export function placeLabels(
  labels: readonly MapLabel[],
  {zoom, area, obstacles}: PlacementOptions,
): PlacedLabel[] {
  const candidates = labels
    .filter(
      label =>
        zoom >= getLabelMinZoom(label.rank) && containsPoint(area, label),
    )
    .sort((first, second) => first.rank - second.rank);

  const placedLabels: PlacedLabel[] = [];
  for (const label of candidates) {
    const fontSize = getFontSize(label.rank, zoom);
    const offsets = label.rank <= LAST_CITY_RANK ? CITY_VERTICAL_OFFSETS : [0];
    const box = offsets
      .map(offset => estimateBox({...label, y: label.y + offset}, fontSize))
      .find(option => !obstacles.some(other => intersects(option, other)));
    if (box && !placedLabels.some(other => intersects(box, other.box))) {
      placedLabels.push({...label, fontSize, box});
    }
  }
  return placedLabels;
}

export function getLabelMinZoom(rank: number): number {
  return LABEL_MIN_ZOOMS[rank] ?? Infinity;
}

function getFontSize(rank: number, zoom: number): number {
  if (rank === 0) {
    return zoom >= 8 ? 17 : 13;
  }
  return rank <= LAST_CITY_RANK && zoom >= 8 ? 13 : 11;
}

function estimateBox({name, x, y}: MapLabel, fontSize: number): Rectangle {
  const halfWidth =
    (name.length * fontSize * CHARACTER_WIDTH_RATIO) / 2 + HORIZONTAL_PADDING;
  const halfHeight = fontSize / 2 + VERTICAL_PADDING;
  return {
    left: x - halfWidth,
    top: y - halfHeight,
    right: x + halfWidth,
    bottom: y + halfHeight,
  };
}

function intersects(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
