import {Alert} from '@mui/material';
import type {ReactNode} from 'react';
import {Form, SaveButton} from 'react-admin';
import {useFormContext, useFormState} from 'react-hook-form';
import {BottomBar} from '../layout/BottomBar';

interface RecordFormProps {
  /** Shown beside Save. */
  actions?: ReactNode;
  /** Replaces the message of a failed save. */
  alert?: ReactNode;
  children: ReactNode;
}

export function RecordForm({children, ...barProps}: RecordFormProps) {
  return (
    <Form warnWhenUnsavedChanges disableInvalidFormNotification noValidate>
      {children}
      <SaveBar {...barProps} />
    </Form>
  );
}

function SaveBar({actions, alert}: Omit<RecordFormProps, 'children'>) {
  const {clearErrors} = useFormContext();
  const {errors} = useFormState();
  const errorMessage =
    errors.root?.serverError?.message ??
    (Object.keys(errors).length > 0 && 'Correct the marked fields.');
  return (
    <BottomBar>
      {alert ||
        (errorMessage && (
          <Alert severity="error" sx={{width: '100%'}}>
            Not saved. {errorMessage}
          </Alert>
        ))}
      {/* A server error on a field that is hidden now would block every later save. */}
      <SaveButton
        color="secondary"
        alwaysEnable
        onClick={() => clearErrors()}
        sx={{px: 3, mr: 'auto'}}
      />
      {actions}
    </BottomBar>
  );
}
