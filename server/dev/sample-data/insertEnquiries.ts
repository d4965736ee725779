import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {HOUR_MS, MINUTE_MS} from '../../src/calendar.js';
import {
  enquiries,
  enquirySide,
  messages,
} from '../../src/db/schema/enquiries.js';
import {createSampleId} from './createSampleId.js';
import {readJsonFile} from './dataFiles.js';
import {TEST_DEALER_ID} from './insertDealers.js';
import type {SampleUsers} from './insertUsers.js';
import {getListingId} from './listings/readNamedListings.js';
import type {SampleContext} from './SampleContext.js';

const MESSAGE_INTERVAL_MS = 11 * MINUTE_MS;

const enquirySchema = z.object({
  slug: z.string(),
  buyer: z.string(),
  /** A slug in listings.json. Without one, the enquiry goes to the test dealer. */
  listing: z.string().optional(),
  ageHours: z.number(),
  isLastMessageRead: z.boolean(),
  messages: z.array(z.tuple([z.enum(enquirySide.enumValues), z.string()])),
});

type EnquiryRecord = z.infer<typeof enquirySchema>;

export async function insertEnquiries(
  sample: SampleContext,
  users: SampleUsers,
): Promise<void> {
  for (const record of readJsonFile('enquiries.json', z.array(enquirySchema))) {
    await insertEnquiry(sample, record, users.getUser(record.buyer).id);
  }
}

export function getMessageId(enquirySlug: string, index: number): string {
  return createSampleId(`enquiry/${enquirySlug}/${index}`);
}

async function insertEnquiry(
  {tx, now}: SampleContext,
  record: EnquiryRecord,
  buyerId: string,
): Promise<void> {
  const id = createSampleId(`enquiry/${record.slug}`);
  const getMessageTime = (index: number): Date =>
    new Date(
      now.getTime() - record.ageHours * HOUR_MS + index * MESSAGE_INTERVAL_MS,
    );
  await tx.insert(enquiries).values({
    id,
    buyerId,
    listingId: record.listing ? getListingId(record.listing) : null,
    dealerId: record.listing ? null : TEST_DEALER_ID,
    createdAt: getMessageTime(0),
    lastMessageAt: getMessageTime(record.messages.length - 1),
  });
  const messageRows = await tx
    .insert(messages)
    .values(
      record.messages.map(([senderSide, message], index) => ({
        id: getMessageId(record.slug, index),
        enquiryId: id,
        senderSide,
        message,
        createdAt: getMessageTime(index),
      })),
    )
    .returning();
  // A side has always read as far as its own last message.
  const getReadSequence = (side: 'buyer' | 'seller'): number =>
    messageRows.findLast(
      row => record.isLastMessageRead || row.senderSide === side,
    )?.sequence ?? 0;
  await tx
    .update(enquiries)
    .set({
      buyerReadSequence: getReadSequence('buyer'),
      sellerReadSequence: getReadSequence('seller'),
    })
    .where(eq(enquiries.id, id));
}
