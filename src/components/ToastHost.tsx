import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {colors, type ColorName} from '../theme/colors';
import {radii, sizes, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ToastCardProps {
  icon: IconName;
  color: ColorName;
  message?: string;
}

const TOAST_RENDERERS: ToastConfig = {
  success: ({text1}) => (
    <ToastCard icon="check-circle" color="successOnLight" message={text1} />
  ),
  error: ({text1}) => (
    <ToastCard icon="error" color="dangerOnLight" message={text1} />
  ),
  info: ({text1}) => (
    <ToastCard icon="info" color="surfaceRaised" message={text1} />
  ),
};

/** Mount it once, after BottomSheetModalProvider, so that toasts cover sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + spacing.sm} />;
}

function ToastCard({icon, color, message}: ToastCardProps) {
  if (!message) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={[styles.stripe, {backgroundColor: colors[color]}]} />
      <Icon name={icon} size={22} color={color} />
      <AppText weight="medium" color="textOnLight" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '90%',
    maxWidth: sizes.formMaxWidth,
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceLight,
  },
  stripe: {alignSelf: 'stretch', width: 6},
  message: {flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md},
});
