import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';

const RING_SIZE = 58;
const RING_STROKE_WIDTH = 5;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface EditorVerdictProps {
  rating: number | null;
  verdict: string | null;
  style?: StyleProp<ViewStyle>;
}

export function EditorVerdict({rating, verdict, style}: EditorVerdictProps) {
  const {t} = useTranslation();
  if (rating === null && !verdict) {
    return null;
  }
  return (
    <Card tone="raised" style={[styles.card, style]}>
      {rating !== null && <RatingRing rating={rating} />}
      <View style={styles.text}>
        <AppText role="heading" weight="semiBold">
          {t('model.verdict')}
        </AppText>
        {verdict ? (
          <AppText variant="label" weight="regular" color="textSecondary">
            {verdict}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

function RatingRing({rating}: {rating: number}) {
  const {t} = useTranslation();
  const circle = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View
      accessible
      aria-label={t('common.rating', {rating})}
      style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.surface} />
          <Circle
            {...circle}
            stroke={colors.success}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * rating) / 10, RING_LENGTH]}
          />
        </Svg>
      </View>
      <AppText variant="section" maxFontSizeMultiplier={1.2}>
        {rating.toFixed(1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: 2},
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arc: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
