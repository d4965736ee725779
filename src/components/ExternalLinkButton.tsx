import type {ComponentProps} from 'react';
import {useExternalLink, type ExternalLink} from '../hooks/useExternalLink';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

export interface ExternalLinkButtonProps
  extends ExternalLink, Omit<ComponentProps<typeof Button>, 'onPress'> {}

/** Opens another app, such as the dialler or the maps app. */
export function ExternalLinkButton({
  url,
  fallback,
  ...buttonProps
}: ExternalLinkButtonProps) {
  const {openLink, fallbackDialogProps} = useExternalLink({url, fallback});
  return (
    <>
      <Button {...buttonProps} onPress={openLink} />
      <ConfirmDialog {...fallbackDialogProps} />
    </>
  );
}
