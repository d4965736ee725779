import type {Schemas} from '../api/apiTypes';

export function getMessageText(message: Schemas['Message']): string {
  return message.isRemoved ? '[Removed by a moderator]' : message.message;
}
