import {Button, Stack, TextField, Typography} from '@mui/material';
import {useState, type SyntheticEvent} from 'react';
import {hasErrorCode} from '../api/ApiError';
import {useRequestCode} from './useRequestCode';

export interface CodeDelivery {
  phone: string;
  resendDelaySeconds: number;
}

interface PhoneFormProps {
  onCodeSent(delivery: CodeDelivery): void;
}

export function PhoneForm({onCodeSent}: PhoneFormProps) {
  const [phone, setPhone] = useState('');
  const {mutate, error, isPending} = useRequestCode();

  function requestCode(event: SyntheticEvent): void {
    event.preventDefault();
    mutate(phone, {onSuccess: delivery => onCodeSent({phone, ...delivery})});
  }

  return (
    <Stack component="form" spacing={2.5} onSubmit={requestCode}>
      <div>
        <Typography variant="h1">Sign in</Typography>
        <Typography color="textSecondary">
          We will send a 6-digit code by SMS.
        </Typography>
      </div>
      <TextField
        label="Mobile number"
        type="tel"
        autoComplete="tel"
        autoFocus
        value={phone}
        onChange={event => setPhone(event.target.value)}
        error={error !== null}
        helperText={
          hasErrorCode(error, 'VALIDATION_FAILED')
            ? 'Enter a 10-digit Indian mobile number.'
            : error?.message
        }
      />
      <Button
        type="submit"
        variant="contained"
        color="secondary"
        size="large"
        loading={isPending}>
        Send code
      </Button>
    </Stack>
  );
}
