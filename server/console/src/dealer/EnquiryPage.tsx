import ArrowBackIcon from '@mui/icons-material/ArrowBack';
import {IconButton, Stack, Typography} from '@mui/material';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Link, useParams} from 'react-router-dom';
import {apiClient, readData} from '../api/apiClient';
import {QueryContent} from '../components/QueryContent';
import {LoadMoreButton} from './LoadMoreButton';
import {MessageBubble} from './MessageBubble';
import {pollingOptions} from './pollingOptions';
import {ReplyForm} from './ReplyForm';
import {useEnquiries} from './useEnquiries';

export function EnquiryPage({dealerId}: {dealerId: string}) {
  const enquiryId = useParams().enquiryId!;
  const path = {id: enquiryId};
  const queryClient = useQueryClient();
  const enquiry = useEnquiries(dealerId).data?.find(({id}) => id === enquiryId);
  const query = useInfiniteQuery({
    ...pollingOptions,
    queryKey: ['messages', enquiryId],
    queryFn: ({pageParam: cursor}) =>
      readData(
        apiClient.GET('/enquiries/{id}/messages', {
          params: {path, query: {cursor}},
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) =>
      pages
        .flatMap(page => page.items)
        .sort((first, second) => first.sequence - second.sequence),
  });
  const {mutate: markRead} = useMutation({
    mutationFn: (sequence: number) =>
      apiClient.POST('/enquiries/{id}/mark-read', {
        params: {path},
        body: {sequence},
      }),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['enquiries']}),
  });

  const lastSequence = query.data?.at(-1)?.sequence;
  useEffect(() => {
    if (lastSequence !== undefined) {
      markRead(lastSequence);
      window.scrollTo(0, document.body.scrollHeight);
    }
  }, [lastSequence, markRead]);

  return (
    <>
      <Stack direction="row" sx={{alignItems: 'center', ml: -1.5}}>
        <IconButton
          component={Link}
          to="/enquiries"
          size="large"
          aria-label="Back to enquiries">
          <ArrowBackIcon />
        </IconButton>
        <Typography variant="h2" noWrap>
          {enquiry?.otherPartyName ?? 'Enquiry'}
        </Typography>
      </Stack>
      <QueryContent query={query}>
        {messages => (
          <>
            <Stack spacing={1} role="log" aria-label="Messages">
              <LoadMoreButton query={query} label="Show earlier messages" />
              {messages.map(message => (
                <MessageBubble key={message.id} message={message} />
              ))}
            </Stack>
            <ReplyForm enquiryId={enquiryId} />
          </>
        )}
      </QueryContent>
    </>
  );
}
