import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import type {Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import {colors} from '../theme/colors';
import {typography} from '../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * The themed text input. Inside a `Sheet` it reports its focus, which the
 * sheet requires before it moves above the keyboard.
 */
export function AppTextInput({
  onFocus,
  onBlur,
  style,
  ...inputProps
}: AppTextInputProps) {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent): void {
    keyboardState?.set({
      ...keyboardState.get(),
      target: event.nativeEvent.target,
    });
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent): void {
    if (
      keyboardState &&
      keyboardState.get().target === event.nativeEvent.target
    ) {
      keyboardState.set({...keyboardState.get(), target: undefined});
    }
    onBlur?.(event);
  }

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      {...inputProps}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it pushes single-line text off centre.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    includeFontPadding: false,
  },
});
