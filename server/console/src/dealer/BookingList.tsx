import EventIcon from '@mui/icons-material/Event';
import {Snackbar, Stack} from '@mui/material';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {apiClient, readData} from '../api/apiClient';
import {EmptyState} from '../components/EmptyState';
import {QueryContent} from '../components/QueryContent';
import {BookingCard} from './BookingCard';
import {LoadMoreButton} from './LoadMoreButton';
import {pollingOptions} from './pollingOptions';

export function BookingList({dealerId}: {dealerId: string}) {
  const [announcement, setAnnouncement] = useState<string>();
  const query = useInfiniteQuery({
    ...pollingOptions,
    queryKey: ['bookings', dealerId],
    queryFn: ({pageParam: offset}) =>
      readData(
        apiClient.GET('/dealer/bookings', {
          params: {query: {dealerId, offset}},
        }),
      ),
    initialPageParam: 0,
    getNextPageParam({items, totalCount}, _pages, offset) {
      const nextOffset = offset + items.length;
      return nextOffset < totalCount ? nextOffset : undefined;
    },
    select: ({pages}) => pages.flatMap(page => page.items),
  });
  return (
    <QueryContent query={query}>
      {bookings =>
        bookings.length === 0 ? (
          <EmptyState
            icon={<EventIcon />}
            title="No test drives yet"
            message="We will send you an SMS when a customer asks for one."
          />
        ) : (
          <Stack spacing={1.5} sx={{pb: 3}}>
            {bookings.map(booking => (
              <BookingCard
                key={booking.id}
                booking={booking}
                onChanged={setAnnouncement}
              />
            ))}
            <LoadMoreButton query={query} label="Show more" />
            <Snackbar
              key={announcement}
              open={announcement !== undefined}
              message={announcement}
              autoHideDuration={5_000}
              anchorOrigin={{vertical: 'bottom', horizontal: 'center'}}
              onClose={() => setAnnouncement(undefined)}
            />
          </Stack>
        )
      }
    </QueryContent>
  );
}
