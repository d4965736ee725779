import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';

interface ConfirmDialogProps {
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  confirmColor?: 'error' | 'primary';
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmColor = 'error',
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  return (
    <Dialog open maxWidth="xs" onClose={onClose}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <DialogContentText>{message}</DialogContentText>
      </DialogContent>
      <DialogActions>
        <Button size="large" onClick={onClose}>
          Go back
        </Button>
        <Button
          size="large"
          variant="contained"
          color={confirmColor}
          onClick={() => {
            onClose();
            onConfirm();
          }}>
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
