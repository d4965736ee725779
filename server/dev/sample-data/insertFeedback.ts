import {z} from 'zod';
import {addDays} from '../../src/calendar.js';
import {feedback} from '../../src/db/schema/feedback.js';
import {readJsonFile} from './dataFiles.js';
import type {SampleUsers} from './insertUsers.js';
import type {SampleContext} from './SampleContext.js';

const feedbackSchema = z.object({
  /** Absent for a guest. */
  author: z.string().optional(),
  text: z.string(),
  ageDays: z.number(),
  isHandled: z.boolean(),
});

export async function insertFeedback(
  {tx, now}: SampleContext,
  users: SampleUsers,
): Promise<void> {
  const records = readJsonFile('feedback.json', z.array(feedbackSchema));
  await tx.insert(feedback).values(
    records.map(({author, text, ageDays, isHandled}) => ({
      userId: author ? users.getUser(author).id : null,
      text,
      appVersion: '1.0.0',
      isHandled,
      createdAt: addDays(now, -ageDays),
    })),
  );
}
