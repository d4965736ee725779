import {useEffect, useMemo, useRef, useState} from 'react';
import {getWorldRectangle, type Camera} from '../../domain/map/camera';
import {getZoom, type Size} from '../../domain/map/projection';
import {getTileLevel, listTileIds} from '../../domain/map/tiles';
import {useServices} from '../../hooks/useServices';
import {createTileLoader, type Tile} from './createTileLoader';

/** One drawing of the base map: an area of `size` dp around `camera`. */
export interface MapFrame {
  id: number;
  camera: Camera;
  size: Size;
  tiles: Tile[];
}

interface MapFrameState {
  frame?: MapFrame;
  hasFailed: boolean;
}

/** Loads the tiles for `camera`. The previous frame stays until they are all read. */
export function useMapFrame(camera: Camera, size: Size): MapFrameState {
  const {bundledAssets} = useServices().device;
  const loadTile = useMemo(
    () => createTileLoader(bundledAssets),
    [bundledAssets],
  );
  const latestFrameId = useRef(0);
  const [state, setState] = useState<MapFrameState>({hasFailed: false});

  useEffect(() => {
    const id = ++latestFrameId.current;
    const tileIds = listTileIds(
      getTileLevel(getZoom(camera.resolution)),
      getWorldRectangle(camera, size),
    );
    Promise.all(tileIds.map(loadTile)).then(
      tiles => {
        if (id === latestFrameId.current) {
          setState({frame: {id, camera, size, tiles}, hasFailed: false});
        }
      },
      () => setState(previous => ({...previous, hasFailed: true})),
    );
  }, [camera, size, loadTile]);

  return state;
}
