import Svg, {Line} from 'react-native-svg';
import {colors} from '../theme/colors';

/** An SVG line, because iOS draws no dashed border on a single side. */
export function DashedDivider() {
  return (
    <Svg width="100%" height={1}>
      <Line
        x1={0}
        y1={0.5}
        x2="100%"
        y2={0.5}
        stroke={colors.dividerOnLight}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}
