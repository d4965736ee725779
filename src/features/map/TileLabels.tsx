import {StyleSheet, Text} from 'react-native';
import {getScreenOffset} from '../../domain/map/camera';
import type {PinCluster} from '../../domain/map/clusterPins';
import {placeLabels} from '../../domain/map/placeLabels';
import {getZoom, type Point} from '../../domain/map/projection';
import {TILE_EXTENT} from '../../domain/map/tiles';
import {colors} from '../../theme/colors';
import {mapColors} from '../../theme/mapColors';
import {fonts} from '../../theme/typography';
import type {MapFrame} from './useMapFrame';

interface TileLabelsProps {
  frame: MapFrame;
  /** Labels keep clear of these markers. */
  clusters: readonly PinCluster[];
}

/** What a marker covers, in dp from its position. */
const PIN_BOX = {left: -8, top: -26, right: 8, bottom: -2};
const CLUSTER_BOX = {left: -17, top: -17, right: 17, bottom: 17};
/** Spare width, since `box` is an estimate and a name must not be cut. */
const TEXT_MARGIN = 20;
const LAST_PROMINENT_RANK = 1;

export function TileLabels({
  frame: {camera, size, tiles},
  clusters,
}: TileLabelsProps) {
  function getFramePoint(worldPoint: Point): Point {
    const offset = getScreenOffset(camera, worldPoint);
    return {x: size.width / 2 + offset.x, y: size.height / 2 + offset.y};
  }

  const labels = tiles.flatMap(({id, labels: tileLabels}) =>
    tileLabels.map(([name, rank, x, y]) => ({
      name,
      rank,
      ...getFramePoint({
        x: (id.x + x / TILE_EXTENT) / 2 ** id.z,
        y: (id.y + y / TILE_EXTENT) / 2 ** id.z,
      }),
    })),
  );
  const placedLabels = placeLabels(labels, {
    zoom: getZoom(camera.resolution),
    area: {left: 0, top: 0, right: size.width, bottom: size.height},
    obstacles: clusters.map(cluster => {
      const {x, y} = getFramePoint(cluster);
      const box = cluster.pins.length === 1 ? PIN_BOX : CLUSTER_BOX;
      return {
        left: x + box.left,
        top: y + box.top,
        right: x + box.right,
        bottom: y + box.bottom,
      };
    }),
  });

  return placedLabels.map(({name, rank, fontSize, box}) => (
    <Text
      key={`${box.left}/${box.top}`}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        rank <= LAST_PROMINENT_RANK && styles.prominentLabel,
        {
          fontSize,
          lineHeight: box.bottom - box.top,
          left: box.left - TEXT_MARGIN,
          top: box.top,
          width: box.right - box.left + 2 * TEXT_MARGIN,
        },
      ]}>
      {name}
    </Text>
  ));
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    textAlign: 'center',
    includeFontPadding: false,
    fontFamily: fonts.regular,
    color: colors.textSecondary,
  },
  prominentLabel: {fontFamily: fonts.medium, color: mapColors.cityLabel},
});
