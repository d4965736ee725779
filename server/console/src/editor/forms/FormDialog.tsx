import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import type {ReactNode} from 'react';
import {Form, SaveButton} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import type {ApiError} from '../../api/ApiError';
import {useStaffAction} from '../data/useStaffAction';

interface FormDialogProps {
  title: string;
  description: string;
  submitLabel: string;
  successMessage: string;
  sendValues(values: FieldValues): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** Closes on success, and keeps what was typed on failure. */
export function FormDialog({
  title,
  description,
  submitLabel,
  successMessage,
  sendValues,
  onClose,
  children,
}: FormDialogProps) {
  const {mutateAsync} = useStaffAction(sendValues, successMessage);
  return (
    <Dialog open onClose={onClose}>
      <Form
        noValidate
        disableInvalidFormNotification
        onSubmit={(values: FieldValues) =>
          mutateAsync(values).then(
            onClose,
            (error: ApiError) => error.body.errors,
          )
        }>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <DialogContentText sx={{mb: 2.5}}>{description}</DialogContentText>
          {children}
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <SaveButton label={submitLabel} icon={<></>} alwaysEnable />
        </DialogActions>
      </Form>
    </Dialog>
  );
}
