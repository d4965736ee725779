import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

export interface FormFieldProps {
  label: string;
  error?: string;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Lays out the label and the error message around a form control. */
export function FormField({
  label,
  error,
  hint,
  style,
  children,
}: FormFieldProps & {children: ReactNode}) {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
});
