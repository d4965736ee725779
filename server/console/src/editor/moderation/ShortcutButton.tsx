import {Button, styled, type ButtonProps} from '@mui/material';
import {PHONE_QUERY} from '../../theme';
import {useShortcut} from './useShortcut';

interface ShortcutButtonProps extends ButtonProps {
  shortcutKey: string;
  onClick(): void;
}

export function ShortcutButton({
  shortcutKey,
  children,
  onClick,
  ...buttonProps
}: ShortcutButtonProps) {
  useShortcut(shortcutKey, () => {
    if (!buttonProps.disabled && !buttonProps.loading) {
      onClick();
    }
  });
  return (
    <Button
      variant="outlined"
      aria-keyshortcuts={shortcutKey}
      onClick={() => onClick()}
      {...buttonProps}>
      {children}
      <KeyLabel aria-hidden>{shortcutKey.toUpperCase()}</KeyLabel>
    </Button>
  );
}

const KeyLabel = styled('kbd')({
  marginLeft: 10,
  minWidth: 20,
  border: '1px solid',
  borderRadius: 5,
  fontFamily: 'inherit',
  fontSize: 11,
  lineHeight: '18px',
  opacity: 0.8,
  [PHONE_QUERY]: {display: 'none'},
});
