import {useState} from 'react';
import type {MapPin} from '../../domain/map/clusterPins';
import {useIsTwoPane} from '../../hooks/useIsTwoPane';
import {toMapPin} from './dealerGeometry';
import type {DealerList} from './useDealerList';

interface PinSelection {
  selectedPin: MapPin | undefined;
  /** Undefined closes the dealer's sheet. */
  selectPin(pin: MapPin | undefined): void;
}

/**
 * A selection ends when the area or the filters change, since the new list may
 * not include its dealer. On a tablet each new list selects its first dealer.
 */
export function useSelectedPin({key, data}: DealerList): PinSelection {
  const isTwoPane = useIsTwoPane();
  const [selection, setSelection] = useState<{pin?: MapPin; listKey: string}>();
  const firstDealer = data?.[0];

  if (selection && selection.listKey !== key) {
    setSelection(undefined);
  } else if (!selection && isTwoPane && firstDealer) {
    setSelection({pin: toMapPin(firstDealer), listKey: key});
  }
  return {
    selectedPin: selection?.pin,
    selectPin: pin => setSelection({pin, listKey: key}),
  };
}
