import ForumIcon from '@mui/icons-material/Forum';
import {Card, CardActionArea, Chip, Stack, Typography} from '@mui/material';
import {Link} from 'react-router-dom';
import {EmptyState} from '../components/EmptyState';
import {QueryContent} from '../components/QueryContent';
import {formatDateTime} from '../format';
import {getMessageText} from './getMessageText';
import {LoadMoreButton} from './LoadMoreButton';
import {useEnquiries} from './useEnquiries';

export function EnquiryList({dealerId}: {dealerId: string}) {
  const query = useEnquiries(dealerId);
  return (
    <QueryContent query={query}>
      {enquiries =>
        enquiries.length === 0 ? (
          <EmptyState
            icon={<ForumIcon />}
            title="No enquiries yet"
            message="We will send you an SMS when a customer writes to you."
          />
        ) : (
          <Stack spacing={1.5} sx={{pb: 3}}>
            {enquiries.map(enquiry => (
              <Card key={enquiry.id}>
                <CardActionArea component={Link} to={enquiry.id} sx={{p: 2}}>
                  <Stack
                    direction="row"
                    spacing={1}
                    sx={{justifyContent: 'space-between'}}>
                    <Typography variant="h2" noWrap>
                      {enquiry.otherPartyName}
                    </Typography>
                    {enquiry.unreadCount > 0 && (
                      <Chip
                        size="small"
                        color="secondary"
                        label={`${enquiry.unreadCount} new`}
                      />
                    )}
                  </Stack>
                  <Typography noWrap sx={{my: 0.5}}>
                    {enquiry.lastMessage?.senderSide === 'seller' && 'You: '}
                    {enquiry.lastMessage && getMessageText(enquiry.lastMessage)}
                  </Typography>
                  <Typography variant="caption" color="textSecondary">
                    {formatDateTime(enquiry.lastMessageAt)}
                  </Typography>
                </CardActionArea>
              </Card>
            ))}
            <LoadMoreButton query={query} label="Show more" />
          </Stack>
        )
      }
    </QueryContent>
  );
}
