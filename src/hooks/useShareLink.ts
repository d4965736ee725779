import {useTranslation} from 'react-i18next';
import {showToast} from '../components/showToast';
import type {ShareSheet} from '../device/ShareSheet';
import {useServices} from './useServices';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShareLink(): ShareSheet['shareLink'] {
  const {t} = useTranslation();
  const {shareSheet} = useServices().device;

  return link =>
    shareSheet
      .shareLink(link)
      .catch(() => showToast('error', t('common.shareFailed')));
}
