import {MenuItem, MenuList, Typography} from '@mui/material';
import {TextInput} from 'react-admin';
import {useFormContext} from 'react-hook-form';
import {limits} from '../../generated/limits';
import {createValidators} from '../forms/createValidators';
import {FormDialog} from '../forms/FormDialog';

const COMMON_REASONS = [
  'The photos are unclear or do not show the vehicle.',
  'Please use your own photos of this vehicle.',
  'Please remove the phone number or link from the description.',
  'The price does not look right for this vehicle.',
  'The details do not match the photos.',
  'This vehicle is already listed.',
];

interface ReasonDialogProps {
  actionLabel: string;
  successMessage: string;
  sendReason(reason: string): Promise<unknown>;
  onClose(): void;
}

export function ReasonDialog({
  actionLabel,
  sendReason,
  ...dialogProps
}: ReasonDialogProps) {
  return (
    <FormDialog
      {...dialogProps}
      title={`${actionLabel} this listing`}
      description="The seller sees the reason. Choose one with the arrow keys and Enter, or write your own."
      submitLabel={actionLabel}
      sendValues={({reason}) => sendReason(reason)}>
      <CommonReasons />
      <TextInput
        source="reason"
        validate={createValidators(limits.RejectListingRequest.reason)}
      />
    </FormDialog>
  );
}

function CommonReasons() {
  const {setValue, setFocus} = useFormContext();
  return (
    <MenuList autoFocusItem aria-label="Common reasons" sx={{pt: 0, mb: 2}}>
      {COMMON_REASONS.map(reason => (
        <MenuItem
          key={reason}
          sx={{borderRadius: 1, whiteSpace: 'normal'}}
          onClick={() => {
            setValue('reason', reason, {shouldValidate: true});
            setFocus('reason');
          }}>
          <Typography>{reason}</Typography>
        </MenuItem>
      ))}
    </MenuList>
  );
}
