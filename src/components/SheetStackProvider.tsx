import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';

/** The id of the topmost open sheet. */
export const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Adds a sheet to the stack, and returns the function that removes it. */
export const PushSheetContext = createContext<
  ((sheetId: string) => () => void) | undefined
>(undefined);

/** Tracks the open sheets for `ModalLayer`. It goes above BottomSheetModalProvider. */
export function SheetStackProvider({children}: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const pushSheet = useCallback((sheetId: string) => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, []);

  return (
    <PushSheetContext value={pushSheet}>
      <TopSheetIdContext value={sheetIds.at(-1)}>{children}</TopSheetIdContext>
    </PushSheetContext>
  );
}
