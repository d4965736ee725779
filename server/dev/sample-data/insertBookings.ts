import {z} from 'zod';
import {addDays, getIndiaDate} from '../../src/calendar.js';
import {
  bookings,
  bookingSlot,
  bookingStatus,
} from '../../src/db/schema/bookings.js';
import {
  findModelOrThrow,
  findVariantOrThrow,
} from './catalogue/readSampleModels.js';
import {createSampleId} from './createSampleId.js';
import {readJsonFile} from './dataFiles.js';
import {TEST_DEALER_ID} from './insertDealers.js';
import type {SampleUsers} from './insertUsers.js';
import type {SampleContext} from './SampleContext.js';

const bookingSchema = z.object({
  customer: z.string(),
  model: z.string(),
  variant: z.string(),
  /** Negative for a past date. */
  dateInDays: z.int(),
  slot: z.enum(bookingSlot.enumValues),
  status: z.enum(bookingStatus.enumValues),
});

/** Every sample booking is with the test dealer, so that its console has work to show. */
export async function insertBookings(
  {tx, now, models}: SampleContext,
  users: SampleUsers,
): Promise<void> {
  const records = readJsonFile('bookings.json', z.array(bookingSchema));
  await tx.insert(bookings).values(
    records.map((record, index) => {
      const customer = users.getUser(record.customer);
      const model = findModelOrThrow(models, record.model);
      return {
        id: createSampleId(`booking/${index}`),
        userId: customer.id,
        name: customer.displayName,
        phone: customer.phone,
        variantId: findVariantOrThrow(model, record.variant).id,
        dealerId: TEST_DEALER_ID,
        date: getIndiaDate(addDays(now, record.dateInDays)),
        slot: record.slot,
        status: record.status,
        createdAt: addDays(
          now,
          Math.min(record.dateInDays, 0) - 1 - index / 10,
        ),
      };
    }),
  );
}
