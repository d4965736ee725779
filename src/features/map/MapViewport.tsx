import {useEffect, useEffectEvent, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  fitCamera,
  getScreenOffset,
  getWorldRectangle,
  scaleCamera,
  type Camera,
} from '../../domain/map/camera';
import type {MapPin} from '../../domain/map/clusterPins';
import {COUNTRY_CORNERS, MAX_ZOOM, MIN_ZOOM} from '../../domain/map/coverage';
import {
  containsPoint,
  getZoom,
  projectCoordinates,
  unprojectRectangle,
  type Size,
} from '../../domain/map/projection';
import {BaseMap} from './BaseMap';
import {getVisibleArea} from './getVisibleArea';
import {MapControls} from './MapControls';
import {MapMarkers} from './MapMarkers';
import type {MapViewProps} from './MapView';
import {OVERDRAW, useMapCamera} from './useMapCamera';
import {useMapFrame} from './useMapFrame';
import {useMapGestures} from './useMapGestures';
import {useVisibleClusters} from './useVisibleClusters';

/** Close enough for locality names, wide enough to recognise the city. */
const MAX_FOCUS_ZOOM = 11.5;
/** Absorbs the rounding error of converting a resolution to a zoom. */
const ZOOM_TOLERANCE = 0.01;

export function MapViewport({
  size,
  focusLocations,
  pins,
  selectedPin,
  userLocation,
  insets,
  onPinPress,
  onClusterPress,
  onAreaChange,
  onLocatePress,
}: MapViewProps & {size: Size}) {
  const visibleArea = getVisibleArea(size, insets);
  const mapCamera = useMapCamera(getFocusCamera);
  const {liveCamera, drawnCamera, moveCamera} = mapCamera;
  const gesture = useMapGestures(mapCamera, size);
  const frameSize = useMemo(
    () => ({
      width: size.width + 2 * OVERDRAW,
      height: size.height + 2 * OVERDRAW,
    }),
    [size.width, size.height],
  );
  const {frame, hasFailed} = useMapFrame(drawnCamera, frameSize);
  const drawnRectangle = useMemo(
    () => getWorldRectangle(drawnCamera, frameSize),
    [drawnCamera, frameSize],
  );
  const zoom = getZoom(drawnCamera.resolution);
  const canZoomIn = zoom < MAX_ZOOM - ZOOM_TOLERANCE;
  const clusters = useVisibleClusters(pins, selectedPin, zoom, drawnRectangle);

  function getFocusCamera(): Camera {
    const locations =
      focusLocations.length > 0 ? focusLocations : COUNTRY_CORNERS;
    return fitCamera(locations, visibleArea, MAX_FOCUS_ZOOM);
  }

  const showFocus = useEffectEvent(() => moveCamera(getFocusCamera()));
  useEffect(() => {
    showFocus();
  }, [focusLocations]);

  const revealSelectedPin = useEffectEvent(() => {
    const camera = liveCamera.get();
    if (
      selectedPin &&
      !containsPoint(
        visibleArea,
        getScreenOffset(camera, projectCoordinates(selectedPin)),
      )
    ) {
      moveCamera(
        fitCamera([selectedPin], visibleArea, getZoom(camera.resolution)),
      );
    }
  });
  useEffect(() => {
    revealSelectedPin();
  }, [selectedPin?.id, insets.bottom]);

  useEffect(() => {
    onAreaChange(unprojectRectangle(drawnRectangle));
  }, [drawnRectangle, onAreaChange]);

  function zoomBy(scale: number): void {
    const focalOffset = {x: 0, y: (insets.top - insets.bottom) / 2};
    moveCamera(scaleCamera(liveCamera.get(), scale, focalOffset));
  }

  function expandCluster(clusteredPins: MapPin[]): void {
    if (!canZoomIn) {
      onClusterPress(clusteredPins);
      return;
    }
    moveCamera(fitCamera(clusteredPins, visibleArea, MAX_ZOOM));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {frame && (
            <BaseMap
              key={frame.id}
              frame={frame}
              liveCamera={liveCamera}
              clusters={clusters}
            />
          )}
          <MapMarkers
            clusters={clusters}
            selectedPinId={selectedPin?.id}
            userLocation={userLocation}
            liveCamera={liveCamera}
            onPinPress={onPinPress}
            onClusterPress={expandCluster}
          />
        </View>
      </GestureDetector>
      <MapControls
        bottomInset={insets.bottom}
        canZoomIn={canZoomIn}
        canZoomOut={zoom > MIN_ZOOM + ZOOM_TOLERANCE}
        onZoom={zoomBy}
        onLocatePress={onLocatePress}
        onRetry={hasFailed ? mapCamera.redraw : undefined}
      />
    </>
  );
}
