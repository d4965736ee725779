import {createContext} from 'react';
import type {MapView} from './MapView';
import {SvgMapView} from './SvgMapView';

export const MapViewContext = createContext<MapView>(SvgMapView);
