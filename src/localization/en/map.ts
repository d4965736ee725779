export const map = {
  attribution: '© OpenStreetMap contributors · GeoNames · Natural Earth',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  locate: 'Use my location',
  userLocation: 'Your location',
  cluster: '{{count}} dealers here',
  loadFailed: 'The map could not be drawn. Tap to try again.',
} as const;
