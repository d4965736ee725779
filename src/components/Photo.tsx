import type {ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useImageFailure} from '../hooks/useImageFailure';
import {colors} from '../theme/colors';
import {PHOTO_ASPECT_RATIO} from '../theme/metrics';
import {Icon} from './Icon';

interface PhotoProps {
  /** An absolute URI. Without one, only the placeholder shows. */
  uri: string | null | undefined;
  /** Omit it when the text beside the photo already describes it. */
  accessibilityLabel?: string;
  aspectRatio?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo; position them absolutely. */
  children?: ReactNode;
}

export function Photo({
  uri,
  accessibilityLabel,
  aspectRatio = PHOTO_ASPECT_RATIO,
  borderRadius = 0,
  style,
  children,
}: PhotoProps) {
  const {hasFailed, handleError} = useImageFailure(uri);

  return (
    <View style={[styles.frame, {aspectRatio, borderRadius}, style]}>
      <View style={styles.placeholder}>
        <Icon
          name={hasFailed ? 'image-not-supported' : 'image'}
          size={28}
          color="textSecondary"
        />
      </View>
      {uri && !hasFailed ? (
        <Image
          key={uri}
          source={{uri}}
          alt={accessibilityLabel}
          resizeMode="cover"
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: colors.surfaceRaised},
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    opacity: 0.4,
  },
});
