import {Button, Stack, TextField, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useState, type SyntheticEvent} from 'react';
import {apiClient, readData} from '../api/apiClient';
import {hasErrorCode} from '../api/ApiError';
import {setSession} from '../api/sessionStore';
import type {CodeDelivery} from './PhoneForm';
import {useRequestCode} from './useRequestCode';

interface CodeFormProps {
  delivery: CodeDelivery;
  onBack(): void;
}

export function CodeForm({delivery, onBack}: CodeFormProps) {
  const {phone, resendDelaySeconds} = delivery;
  const [code, setCode] = useState('');
  const [remainingSeconds, setRemainingSeconds] = useState(resendDelaySeconds);
  const resend = useRequestCode();
  const verification = useMutation({
    mutationFn: () =>
      readData(
        apiClient.POST('/auth/otp/verify', {
          body: {phone, code: code.replace(/\s/g, '')},
        }),
      ),
    onSuccess: setSession,
  });
  const error = verification.error ?? resend.error;

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(seconds => Math.max(seconds - 1, 0)),
      1_000,
    );
    return () => clearInterval(timer);
  }, []);

  function verifyCode(event: SyntheticEvent): void {
    event.preventDefault();
    verification.mutate();
  }

  function resendCode(): void {
    verification.reset();
    resend.mutate(phone, {
      onSuccess: () => setRemainingSeconds(resendDelaySeconds),
    });
  }

  return (
    <Stack component="form" spacing={2.5} onSubmit={verifyCode}>
      <div>
        <Typography variant="h1">Enter the code</Typography>
        <Typography color="textSecondary">Sent by SMS to {phone}</Typography>
      </div>
      <TextField
        label="6-digit code"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChange={event => setCode(event.target.value)}
        slotProps={{htmlInput: {inputMode: 'numeric'}}}
        error={error !== null}
        helperText={
          hasErrorCode(error, 'VALIDATION_FAILED')
            ? 'Enter the 6 digits from the SMS.'
            : error?.message
        }
      />
      <Button
        type="submit"
        variant="contained"
        color="secondary"
        size="large"
        loading={verification.isPending}>
        Sign in
      </Button>
      <Stack direction="row" sx={{justifyContent: 'space-between'}}>
        <Button sx={{minHeight: 44}} onClick={onBack}>
          Change number
        </Button>
        <Button
          disabled={remainingSeconds > 0}
          loading={resend.isPending}
          onClick={resendCode}>
          {remainingSeconds > 0
            ? `Resend in ${remainingSeconds} s`
            : 'Resend code'}
        </Button>
      </Stack>
    </Stack>
  );
}
