import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type RefObject} from 'react';

const MAX_TOP_OFFSET = 10;

interface ListBindings<Item> {
  ref: RefObject<FlashListRef<Item> | null>;
  onScroll: FlashListProps<Item>['onScroll'];
}

/**
 * FlashList holds the visible rows still, which hides a new first row above them.
 * This reveals that row if the list was at its top. Spread the result on the list.
 */
export function useKeepListAtTop<Item>(
  firstItemId: string | undefined,
): ListBindings<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const isAtTopRef = useRef(true);
  const previousIdRef = useRef(firstItemId);

  useLayoutEffect(() => {
    const isReplaced = ![undefined, firstItemId].includes(
      previousIdRef.current,
    );
    previousIdRef.current = firstItemId;
    if (isReplaced && isAtTopRef.current) {
      // Waits for FlashList's own offset correction.
      const frameId = requestAnimationFrame(() =>
        ref.current?.scrollToTop({animated: true}),
      );
      return () => cancelAnimationFrame(frameId);
    }
  }, [firstItemId]);

  return {
    ref,
    onScroll: ({nativeEvent}) => {
      isAtTopRef.current = nativeEvent.contentOffset.y <= MAX_TOP_OFFSET;
    },
  };
}
