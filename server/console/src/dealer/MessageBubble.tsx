import {Box, Card, Typography} from '@mui/material';
import type {Schemas} from '../api/apiTypes';
import {UserText} from '../components/UserText';
import {formatDateTime} from '../format';
import {getMessageText} from './getMessageText';

export function MessageBubble({message}: {message: Schemas['Message']}) {
  const isOwn = message.senderSide === 'seller';
  return (
    <Box
      sx={{display: 'flex', justifyContent: isOwn ? 'flex-end' : 'flex-start'}}>
      <Card
        sx={[
          {maxWidth: '85%', px: 1.75, py: 1},
          isOwn && {bgcolor: 'primary.main', color: 'white'},
        ]}>
        <UserText>{getMessageText(message)}</UserText>
        {message.fraudSignal && !isOwn && (
          <Typography variant="body2" color="error">
            Be careful: never share an OTP, scan a QR code or pay in advance.
          </Typography>
        )}
        <Typography variant="caption" sx={{opacity: 0.7}}>
          {formatDateTime(message.createdAt)}
        </Typography>
      </Card>
    </Box>
  );
}
