import type {Rectangle, Size} from '../../domain/map/projection';
import type {MapInsets} from './MapView';

/** Room for a marker, so that one on the area's edge is wholly visible. */
const MARKER_PADDING = 45;
/** Also clears the zoom buttons. */
const RIGHT_PADDING = 80;

/** Returns the area where a marker is not covered, in dp from the viewport's centre. */
export function getVisibleArea(size: Size, insets: MapInsets): Rectangle {
  return {
    left: -size.width / 2 + MARKER_PADDING,
    top: -size.height / 2 + insets.top + MARKER_PADDING,
    right: size.width / 2 - RIGHT_PADDING,
    bottom: size.height / 2 - insets.bottom - MARKER_PADDING,
  };
}
