import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import {useIsRestored} from '../../hooks/useIsRestored';
import {
  MAX_COMPARED_COUNT,
  variantAdded,
  variantRemoved,
  variantReplaced,
} from '../../store/compareSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';

interface Comparison {
  variantIds: string[];
  /** Offer no edit until this is true. */
  isRestored: boolean;
  /** Returns false, after a toast, for a duplicate or when the comparison is full. */
  addVariant: (variantId: string) => boolean;
  /** Refuses a duplicate with a toast. */
  replaceVariant: (oldId: string, newId: string) => void;
  removeVariant: (variantId: string) => void;
}

/** The car variants in Compare. They persist across restarts. */
export function useComparison(): Comparison {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const variantIds = useAppSelector(state => state.compare.variantIds);
  const isRestored = useIsRestored('compare');

  function addVariant(variantId: string): boolean {
    if (variantIds.includes(variantId)) {
      showToast('info', t('compare.alreadyAdded'));
      return false;
    }
    if (variantIds.length >= MAX_COMPARED_COUNT) {
      showToast('error', t('compare.full', {maximum: MAX_COMPARED_COUNT}));
      return false;
    }
    dispatch(variantAdded(variantId));
    return true;
  }

  function replaceVariant(oldId: string, newId: string): void {
    if (!variantIds.includes(newId)) {
      dispatch(variantReplaced({oldId, newId}));
    } else if (newId !== oldId) {
      showToast('info', t('compare.alreadyAdded'));
    }
  }

  return {
    variantIds,
    isRestored,
    addVariant,
    replaceVariant,
    removeVariant: variantId => dispatch(variantRemoved(variantId)),
  };
}
