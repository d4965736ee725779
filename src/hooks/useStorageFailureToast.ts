import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/showToast';
import {useAppSelector} from '../store/storeHooks';

/** Warns once a launch, since a full disk fails the write of every keystroke. */
export function useStorageFailureToast(): void {
  const {t} = useTranslation();
  const hasWriteFailed = useAppSelector(
    state => state.storageStatus.hasWriteFailed,
  );
  const showWarning = useEffectEvent(() =>
    showToast('error', t('common.storageFailed')),
  );

  useEffect(() => {
    if (hasWriteFailed) {
      showWarning();
    }
  }, [hasWriteFailed]);
}
