import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConfirmDialog} from '../components/ConfirmDialog';
import {showToast} from '../components/showToast';
import {formatMobileNumber} from '../domain/formatMobileNumber';
import {useServices} from './useServices';

export interface ExternalLink {
  url: string;
  /** Offered for copying when no installed app handles `url`. */
  fallback: {title: string; text: string; copyLabel: string};
}

/** Opens another app. Spread `fallbackDialogProps` into a `ConfirmDialog`. */
export function useExternalLink({url, fallback}: ExternalLink): {
  openLink: () => Promise<void>;
  fallbackDialogProps: ComponentProps<typeof ConfirmDialog>;
} {
  const {t} = useTranslation();
  const {appLinks, clipboard} = useServices().device;
  const [isFallbackOpen, setIsFallbackOpen] = useState(false);

  async function openLink(): Promise<void> {
    setIsFallbackOpen(!(await appLinks.openUrl(url)));
  }

  function copyFallbackText(): void {
    clipboard.copyText(fallback.text);
    setIsFallbackOpen(false);
    showToast('success', t('dealers.copied'));
  }

  return {
    openLink,
    fallbackDialogProps: {
      isOpen: isFallbackOpen,
      title: fallback.title,
      message: formatMobileNumber(fallback.text),
      confirmLabel: fallback.copyLabel,
      onConfirm: copyFallbackText,
      onCancel: () => setIsFallbackOpen(false),
    },
  };
}
