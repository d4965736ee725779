import {Alert, AlertTitle, Button, Stack} from '@mui/material';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import {formatIdentifier} from '../../format';
import {mergeChanges, type FormValues} from './mergeChanges';

interface ConflictAlertProps {
  latestValues: FormValues;
  onResolved(): void;
}

export function ConflictAlert({latestValues, onResolved}: ConflictAlertProps) {
  const {reset} = useFormContext();
  const {defaultValues = {}} = useFormState();
  const {mergedValues, conflictingNames} = mergeChanges(
    defaultValues,
    useWatch(),
    latestValues,
  );

  function loadValues(values: FormValues): void {
    reset(latestValues);
    reset(values, {keepDefaultValues: true});
    onResolved();
  }

  return (
    <Alert severity="warning" sx={{width: '100%'}}>
      <AlertTitle>
        Not saved: someone else changed this while you were editing
      </AlertTitle>
      What you typed is still here. Combine it with their changes, check the
      result and save again.{' '}
      {conflictingNames.length > 0 && (
        <b>
          Yours will replace theirs in:{' '}
          {conflictingNames.map(formatIdentifier).join(', ')}.
        </b>
      )}
      <Stack direction="row" spacing={1} sx={{mt: 1}}>
        <Button variant="contained" onClick={() => loadValues(mergedValues)}>
          Combine changes
        </Button>
        <Button onClick={() => loadValues(latestValues)}>
          Discard my changes
        </Button>
      </Stack>
    </Alert>
  );
}
