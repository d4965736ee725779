import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi} from '../../api/catalogueApi';
import {showToast} from '../../components/showToast';
import type {QueryState} from '../../hooks/QueryState';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {variantRemoved} from '../../store/compareSlice';
import {useAppDispatch} from '../../store/storeHooks';

type Variants = Schemas['VariantWithModel'][];

/** Loads `variantIds`, and removes from Compare any that the catalogue no longer has. */
export function useComparedVariants(
  variantIds: string[],
): QueryState<Variants> {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useCachedQuery(
    catalogueApi.endpoints.listVariants,
    variantIds,
    {skip: variantIds.length === 0},
  );

  // A removal changes the query's key. The previous response covers the remaining
  // variants, so they stay on screen, also when offline.
  const [lastVariants, setLastVariants] = useState<Variants>();
  if (query.data && query.data !== lastVariants) {
    setLastVariants(query.data);
  }
  const remainingVariants = lastVariants?.filter(({id}) =>
    variantIds.includes(id),
  );
  const isCovered = remainingVariants?.length === variantIds.length;

  const deletedId =
    query.isFetching || query.error
      ? undefined
      : variantIds.find(id => query.data?.every(variant => variant.id !== id));
  useEffect(() => {
    if (deletedId) {
      dispatch(variantRemoved(deletedId));
      showToast('info', t('compare.variantDeleted'));
    }
  }, [deletedId, dispatch, t]);

  return {
    ...query,
    data: query.data ?? (isCovered ? remainingVariants : undefined),
  };
}
