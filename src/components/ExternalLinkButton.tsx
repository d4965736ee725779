import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/useServices';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';
import {showToast} from './showToast';

export interface ExternalLinkButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'onPress'
> {
  url: string;
  /** Offered for copying when no installed app handles `url`. */
  fallback: {title: string; text: string; copyLabel: string};
}

/** Opens another app, such as the dialler or the maps app. */
export function ExternalLinkButton({
  url,
  fallback,
  ...buttonProps
}: ExternalLinkButtonProps) {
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

  return (
    <>
      <Button {...buttonProps} onPress={openLink} />
      <ConfirmDialog
        isOpen={isFallbackOpen}
        title={fallback.title}
        message={fallback.text}
        confirmLabel={fallback.copyLabel}
        onConfirm={copyFallbackText}
        onCancel={() => setIsFallbackOpen(false)}
      />
    </>
  );
}
