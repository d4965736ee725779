import {and, exists} from 'drizzle-orm';
import {z} from 'zod';
import {enquiries, messages} from '../db/schema/enquiries.js';
import {defineRoute} from '../http/defineRoute.js';
import {matchParticipant, matchUnreadMessages} from './enquiryAccess.js';

export const getUnreadCount = defineRoute({
  operationId: 'getUnreadCount',
  summary: "The number of the caller's enquiries that have an unread message",
  method: 'get',
  path: '/enquiries/unread-count',
  access: 'user',
  response: z.object({unreadCount: z.int()}).meta({id: 'UnreadCount'}),
  async handler({context: {db}, user}) {
    const unreadMessages = db
      .select({id: messages.id})
      .from(messages)
      .where(matchUnreadMessages(user));
    const unreadCount = await db.$count(
      enquiries,
      and(matchParticipant(user), exists(unreadMessages)),
    );
    return {unreadCount};
  },
});
