import {useRef, type ReactNode, type RefObject} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useFocusedInputScroll} from '../hooks/useFocusedInputScroll';
import {sizes, spacing} from '../theme/metrics';
import {BottomActionBar} from './BottomActionBar';
import {KeyboardInsetView} from './KeyboardInsetView';

interface FormContainerProps {
  children: ReactNode;
  /** Pinned below the fields, and above the keyboard while it is open. */
  footer?: ReactNode;
  scrollViewRef?: RefObject<ScrollView | null>;
}

export function FormContainer({
  children,
  footer,
  scrollViewRef: callerRef,
}: FormContainerProps) {
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = callerRef ?? ownRef;
  const scrollBindings = useFocusedInputScroll(scrollViewRef);

  return (
    <KeyboardInsetView>
      <ScrollView
        {...scrollBindings}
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
