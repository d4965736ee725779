import {and, eq} from 'drizzle-orm';
import type {AppContext} from '../../context.js';
import type {Transaction} from '../../db/database.js';
import {messages} from '../../db/schema/enquiries.js';
import {listings} from '../../db/schema/listings.js';
import {reports} from '../../db/schema/reports.js';
import {reviews} from '../../db/schema/reviews.js';
import {ApiError} from '../../http/ApiError.js';
import {createActionRoute} from '../resources/createActionRoute.js';
import {takeDownListings} from '../takeDownListings.js';
import {reportResource, type StaffReport} from './reportResource.js';

const REJECTION_REASONS: Record<StaffReport['reason'], string> = {
  fraud: 'Removed after a report of fraud.',
  incorrect: 'Removed after a report of incorrect details.',
  offensive: 'Removed after a report of offensive content.',
  spam: 'Removed after a report of spam.',
  other: 'Removed after a report.',
};

export const reportActionRoutes = [
  createActionRoute(reportResource, {
    name: 'remove',
    summary: 'Removes the reported content and closes every open report of it',
    getLabel,
    async apply(tx, report, {context, editorId}) {
      assertOpen(report);
      await removeTarget(context, tx, editorId, report);
      await tx
        .update(reports)
        .set({status: 'removed'})
        .where(
          and(
            eq(reports.targetType, report.targetType),
            eq(reports.targetId, report.targetId),
            eq(reports.status, 'open'),
          ),
        );
    },
  }),
  createActionRoute(reportResource, {
    name: 'dismiss',
    summary: 'Closes a report and keeps the content',
    getLabel,
    async apply(tx, report) {
      assertOpen(report);
      await tx
        .update(reports)
        .set({status: 'dismissed'})
        .where(eq(reports.id, report.id));
    },
  }),
];

function getLabel({targetType, reason}: StaffReport): string {
  return `Reported ${targetType} (${reason})`;
}

function assertOpen({status}: StaffReport): void {
  if (status !== 'open') {
    throw new ApiError(
      'STATUS_CONFLICT',
      `The report is ${status}; expected open`,
    );
  }
}

async function removeTarget(
  context: AppContext,
  tx: Transaction,
  editorId: string,
  {targetType, targetId, reason}: StaffReport,
): Promise<void> {
  switch (targetType) {
    case 'listing':
      await takeDownListings(context, tx, {
        editorId,
        condition: eq(listings.id, targetId),
        reason: REJECTION_REASONS[reason],
      });
      break;
    case 'review':
      await tx.delete(reviews).where(eq(reviews.id, targetId));
      break;
    case 'message':
      // The row stays, because every enquiry must have a last message.
      await tx
        .update(messages)
        .set({message: '', isRemoved: true})
        .where(eq(messages.id, targetId));
  }
}
