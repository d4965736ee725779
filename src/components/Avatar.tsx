import {StyleSheet, View} from 'react-native';
import {colors} from '../theme/colors';
import {radii, sizes} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface AvatarProps {
  /** Without a name the avatar shows a person icon. */
  name?: string | null;
  size?: number;
  tone?: 'raised' | 'accent';
}

export function Avatar({
  name,
  size = sizes.touchTarget,
  tone = 'raised',
}: AvatarProps) {
  const [initial] = Array.from(name?.trim() ?? '');
  const color = tone === 'accent' ? 'textOnLight' : 'textPrimary';
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[tone], {width: size, height: size}]}>
      {initial ? (
        <AppText
          variant={size > sizes.button ? 'title' : 'cardTitle'}
          color={color}
          allowFontScaling={false}>
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: {backgroundColor: colors.surfaceRaised},
  accent: {backgroundColor: colors.accent},
});
