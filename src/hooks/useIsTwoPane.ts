import {useWindowDimensions} from 'react-native';
import {sizes} from '../theme/metrics';

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= sizes.twoPaneMinWidth;
}
