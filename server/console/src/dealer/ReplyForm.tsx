import {Button, Stack, TextField} from '@mui/material';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState, type SyntheticEvent} from 'react';
import {apiClient} from '../api/apiClient';
import type {Schemas} from '../api/apiTypes';
import {limits} from '../generated/limits';

export function ReplyForm({enquiryId}: {enquiryId: string}) {
  const queryClient = useQueryClient();
  const [draft, setDraft] = useState(() => createDraft(''));
  const {mutate, isPending, error} = useMutation({
    mutationFn: () =>
      apiClient.POST('/enquiries/{id}/messages', {
        params: {path: {id: enquiryId}},
        body: draft,
      }),
    async onSuccess() {
      await queryClient.invalidateQueries();
      setDraft(createDraft(''));
    },
  });

  function sendReply(event: SyntheticEvent): void {
    event.preventDefault();
    mutate();
  }

  return (
    <Stack
      component="form"
      direction="row"
      spacing={1}
      onSubmit={sendReply}
      sx={{
        position: 'sticky',
        bottom: 0,
        alignItems: 'flex-start',
        py: 2,
        bgcolor: 'background.default',
      }}>
      <TextField
        label="Your reply"
        multiline
        maxRows={5}
        value={draft.message}
        onChange={event => setDraft(createDraft(event.target.value))}
        slotProps={{
          htmlInput: {
            maxLength: limits.MessageInput.message.maxLength,
            readOnly: isPending,
          },
        }}
        error={error !== null}
        helperText={error?.message}
      />
      <Button
        type="submit"
        variant="contained"
        color="secondary"
        sx={{height: 55}}
        disabled={draft.message.trim() === ''}
        loading={isPending}>
        Send
      </Button>
    </Stack>
  );
}

/** A retry of the same text keeps its id, so that the server stores it once. */
function createDraft(message: string): Schemas['MessageInput'] {
  return {messageId: crypto.randomUUID(), message};
}
