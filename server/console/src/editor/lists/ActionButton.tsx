import {Button} from '@mui/material';
import {useState} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useStaffAction} from '../data/useStaffAction';

interface ActionButtonProps {
  label: string;
  successMessage: string;
  sendAction(): Promise<unknown>;
  /** Marks the action as destructive, and asks before it runs. */
  confirmation?: {title: string; message: string};
}

export function ActionButton({
  label,
  successMessage,
  sendAction,
  confirmation,
}: ActionButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending} = useStaffAction(sendAction, successMessage);
  return (
    <>
      <Button
        size="small"
        variant="outlined"
        color={confirmation ? 'error' : 'primary'}
        loading={isPending}
        sx={{whiteSpace: 'nowrap'}}
        onClick={() => (confirmation ? setIsConfirming(true) : mutate())}>
        {label}
      </Button>
      {confirmation && isConfirming && (
        <ConfirmDialog
          {...confirmation}
          confirmLabel={label}
          onConfirm={mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
