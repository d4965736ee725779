import {memo} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {getScreenOffset} from '../../domain/map/camera';
import {getZoom} from '../../domain/map/projection';
import {TILE_EXTENT, type LayerName} from '../../domain/map/tiles';
import {mapColors} from '../../theme/mapColors';
import type {MapFrame} from './useMapFrame';

/** Lengths are in dp. */
interface Paint {
  layer: LayerName;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dashLengths?: number[];
}

export const TileShapes = memo(function TileShapesContent({
  frame: {camera, size, tiles},
}: {
  frame: MapFrame;
}) {
  return (
    <Svg width={size.width} height={size.height}>
      {tiles.some(({paths}) => paths.country) && (
        <Rect {...size} fill={mapColors.foreignLand} />
      )}
      {listPaints(getZoom(camera.resolution)).flatMap(paint =>
        tiles.map(({id, paths}) => {
          const tileSpan = 1 / 2 ** id.z;
          const scale = tileSpan / camera.resolution / TILE_EXTENT;
          const offset = getScreenOffset(camera, {
            x: id.x * tileSpan,
            y: id.y * tileSpan,
          });
          const left = size.width / 2 + offset.x;
          const top = size.height / 2 + offset.y;
          return paths[paint.layer] ? (
            <Path
              key={`${paint.layer}/${id.x}/${id.y}`}
              d={paths[paint.layer]}
              transform={`translate(${left} ${top}) scale(${scale})`}
              fill={paint.fill ?? 'none'}
              stroke={paint.stroke}
              strokeWidth={(paint.strokeWidth ?? 0) / scale}
              strokeDasharray={paint.dashLengths?.map(length => length / scale)}
              strokeLinejoin="round"
            />
          ) : null;
        }),
      )}
    </Svg>
  );
});

/** Lists the layers from bottom to top. */
function listPaints(zoom: number): Paint[] {
  const lineWidth = 0.6 + Math.max(zoom - 6, 0) * 0.35;
  return [
    {layer: 'country', fill: mapColors.land},
    {layer: 'urbanAreas', fill: mapColors.urbanArea},
    {layer: 'rivers', stroke: mapColors.inlandWater, strokeWidth: lineWidth},
    {layer: 'lakes', fill: mapColors.inlandWater},
    {
      layer: 'railways',
      stroke: mapColors.railway,
      strokeWidth: 1,
      dashLengths: [5, 4],
    },
    {layer: 'highways', stroke: mapColors.highway, strokeWidth: lineWidth},
    {layer: 'stateBorders', stroke: mapColors.stateBorder, strokeWidth: 0.8},
    {layer: 'countryBorder', stroke: mapColors.countryBorder, strokeWidth: 1.1},
    {layer: 'sea', fill: mapColors.sea},
    {layer: 'coast', stroke: mapColors.coast, strokeWidth: 0.9},
  ];
}
