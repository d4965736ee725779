import {useCallback, useState} from 'react';
import {useIsTwoPane} from './useIsTwoPane';

interface PaneSelection {
  /** The item for the detail pane. Undefined on a phone and for an empty list. */
  selectedId: string | undefined;
  openItem: (id: string) => void;
}

/**
 * On a tablet a row opens in the detail pane, the first one by itself. On a phone it
 * opens through `openRoute`, which must be stable for `openItem` to be stable.
 */
export function usePaneSelection(
  items: readonly {id: string}[] | undefined,
  openRoute: (id: string) => void,
): PaneSelection {
  const isTwoPane = useIsTwoPane();
  const [chosenId, setChosenId] = useState<string>();
  const openItem = useCallback(
    (id: string) => (isTwoPane ? setChosenId(id) : openRoute(id)),
    [isTwoPane, openRoute],
  );
  const selectedId = (items?.find(item => item.id === chosenId) ?? items?.[0])
    ?.id;

  // Pins the automatic choice, so that a new first row does not replace an open detail.
  if (isTwoPane && selectedId !== undefined && selectedId !== chosenId) {
    setChosenId(selectedId);
  }
  return {selectedId: isTwoPane ? selectedId : undefined, openItem};
}
