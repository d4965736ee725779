import type {PropsWithChildren} from 'react';
import {MapViewContext} from '../../src/features/map/MapViewContext';
import {FakeMapView} from '../fakes/FakeMapView';

export function FakeMapProvider({children}: PropsWithChildren) {
  return <MapViewContext value={FakeMapView}>{children}</MapViewContext>;
}
