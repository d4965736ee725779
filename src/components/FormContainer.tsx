import type {ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme/metrics';
import {BottomActionBar} from './BottomActionBar';
import {KeyboardInsetView} from './KeyboardInsetView';

interface FormContainerProps {
  children: ReactNode;
  /** Pinned below the fields, and above the keyboard while it is open. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
}

export function FormContainer({
  children,
  footer,
  scrollViewRef,
}: FormContainerProps) {
  return (
    <KeyboardInsetView>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
