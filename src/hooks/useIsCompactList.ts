import {useWindowDimensions} from 'react-native';
import {useIsTwoPane} from './useIsTwoPane';

/** Below this window width, the list pane is narrower than a small phone. */
const FULL_CARD_MIN_WINDOW_WIDTH = 900;

/** True where a list pane is too narrow for full cards, as on a 7-inch tablet. */
export function useIsCompactList(): boolean {
  const {width} = useWindowDimensions();
  return useIsTwoPane() && width < FULL_CARD_MIN_WINDOW_WIDTH;
}
