import CallIcon from '@mui/icons-material/Call';
import {Alert, Button, Card, Stack, Typography} from '@mui/material';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {apiClient} from '../api/apiClient';
import type {Schemas} from '../api/apiTypes';
import {ConfirmDialog} from '../components/ConfirmDialog';
import {StatusChip} from '../components/StatusChip';
import {UserText} from '../components/UserText';
import {formatDate, formatPhone} from '../format';
import {FUEL_LABELS, SLOT_LABELS} from '../labels';

type Booking = Schemas['DealerBooking'];
type BookingAction = Booking['availableActions'][number];

const ACTION_LABELS: Record<BookingAction, string> = {
  confirm: 'Confirm',
  complete: 'Mark completed',
  cancel: 'Cancel',
};

const RESULT_TEXTS: Record<BookingAction, string> = {
  confirm: 'is confirmed',
  complete: 'is completed',
  cancel: 'is cancelled',
};

interface BookingCardProps {
  booking: Booking;
  /** The list announces the result, because a closed booking moves off screen. */
  onChanged(announcement: string): void;
}

export function BookingCard({booking, onChanged}: BookingCardProps) {
  const customerName = booking.name ?? 'Deleted account';
  const queryClient = useQueryClient();
  const [actionToConfirm, setActionToConfirm] = useState<BookingAction>();
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: (action: BookingAction) =>
      apiClient.POST(`/dealer/bookings/{id}/${action}`, {
        params: {path: {id: booking.id}},
      }),
    onSuccess: (_data, action) =>
      onChanged(`${customerName}’s test drive ${RESULT_TEXTS[action]}.`),
    onSettled: () => queryClient.invalidateQueries({queryKey: ['bookings']}),
  });

  return (
    <Card component="article" aria-label={customerName} sx={{p: 2}}>
      <Stack direction="row" spacing={1} sx={{justifyContent: 'space-between'}}>
        <div>
          <Typography variant="h2">{formatDate(booking.date)}</Typography>
          <Typography color="textSecondary">
            {SLOT_LABELS[booking.slot]}
          </Typography>
        </div>
        <StatusChip status={booking.status} />
      </Stack>
      <Typography sx={{mt: 1.5}}>
        <b>
          {booking.brandName} {booking.modelName}
        </b>{' '}
        {booking.variantName} · {FUEL_LABELS[booking.fuel]}
      </Typography>
      <Stack
        direction="row"
        spacing={1}
        sx={{alignItems: 'center', justifyContent: 'space-between'}}>
        <UserText>{customerName}</UserText>
        {booking.phone && (
          <Button
            href={`tel:${booking.phone}`}
            startIcon={<CallIcon />}
            sx={{flexShrink: 0}}>
            {formatPhone(booking.phone)}
          </Button>
        )}
      </Stack>
      {error && <Alert severity="error">{error.message}</Alert>}
      <Stack
        direction="row-reverse"
        spacing={1.5}
        sx={{mt: 1, '&:empty': {display: 'none'}}}>
        {booking.availableActions.map(action => (
          <Button
            key={action}
            fullWidth
            variant={action === 'confirm' ? 'contained' : 'outlined'}
            color={ACTION_COLORS[action]}
            disabled={isPending}
            loading={isPending && variables === action}
            onClick={() =>
              action === 'confirm' ? mutate(action) : setActionToConfirm(action)
            }>
            {ACTION_LABELS[action]}
          </Button>
        ))}
      </Stack>
      {actionToConfirm && (
        <ConfirmDialog
          {...(actionToConfirm === 'cancel'
            ? CANCEL_CONFIRMATION
            : COMPLETE_CONFIRMATION)}
          message={`${customerName}, ${formatDate(booking.date)}. The customer sees the change, and it cannot be undone.`}
          onConfirm={() => mutate(actionToConfirm)}
          onClose={() => setActionToConfirm(undefined)}
        />
      )}
    </Card>
  );
}

const ACTION_COLORS = {
  confirm: 'secondary',
  complete: 'primary',
  cancel: 'error',
} as const;

const CANCEL_CONFIRMATION = {
  title: 'Cancel this test drive?',
  confirmLabel: 'Cancel test drive',
};

const COMPLETE_CONFIRMATION = {
  title: 'Has the test drive taken place?',
  confirmLabel: 'Mark completed',
  confirmColor: 'primary',
} as const;
