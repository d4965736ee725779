import {useRef, type RefObject} from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room for the counter and the error message under an input. */
const INPUT_MARGIN = 60;

/**
 * Scrolls the focused input into view when the keyboard shrinks the scroll view.
 * Android does so by itself; iOS leaves a multiline input covered. Spread the
 * result on the scroll view.
 */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollView | null>,
): ScrollViewProps {
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function scrollToFocusedInput(viewportHeight: number): void {
    if (Platform.OS !== 'ios' || !contentRef.current) {
      return;
    }
    // The callback does not run for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
        if (y > offsetRef.current) {
          scrollViewRef.current?.scrollTo({y});
        }
      },
    );
  }

  return {
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) => {
      offsetRef.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({nativeEvent}) =>
      scrollToFocusedInput(nativeEvent.layout.height),
  };
}
