import {z} from 'zod';
import {enquirySide} from '../db/schema/enquiries.js';
import {
  createTextSchema,
  idSchema,
  instantSchema,
} from '../http/fieldSchemas.js';
import {createPageSchema} from '../http/pagination.js';
import {listingStatusSchema} from '../listings/listingSchemas.js';
import {FRAUD_SIGNALS} from './fraud/detectFraudSignal.js';

export const enquirySideSchema = z
  .enum(enquirySide.enumValues)
  .meta({id: 'EnquirySide'});

export const subjectIdsSchema = z.object({
  listingId: idSchema.optional(),
  dealerId: idSchema.optional(),
});

export const messageInputSchema = z
  .object({messageId: idSchema, message: createTextSchema(1, 500)})
  .meta({id: 'MessageInput'});

export const messageSchema = z
  .object({
    id: idSchema,
    sequence: z.int().describe('Increases within an enquiry'),
    senderSide: enquirySideSchema,
    message: z.string(),
    isRemoved: z
      .boolean()
      .describe('A moderator removed it, and `message` is empty'),
    createdAt: instantSchema,
    fraudSignal: z
      .enum(FRAUD_SIGNALS)
      .nullable()
      .describe('Set only for the recipient'),
  })
  .meta({id: 'Message'});

const enquiryListingSchema = z
  .object({
    id: idSchema,
    status: listingStatusSchema,
    title: z.string().nullable(),
    price: z.int().nullable(),
    coverUrl: z.string().nullable(),
  })
  .describe('Content that awaits moderation is null for the buyer')
  .meta({id: 'EnquiryListing'});

export const enquirySubjectSchema = z
  .object({
    otherPartyName: z.string(),
    listing: z.union([enquiryListingSchema, z.null()]),
    dealer: z
      .object({id: idSchema, name: z.string(), addressText: z.string()})
      .nullable(),
  })
  .meta({id: 'EnquirySubject'});

export const enquirySchema = z
  .object({
    id: idSchema,
    listingId: idSchema.nullable(),
    dealerId: idSchema.nullable(),
    side: enquirySideSchema,
    ...enquirySubjectSchema.shape,
    lastMessage: z.union([messageSchema, z.null()]),
    lastMessageAt: instantSchema,
    unreadCount: z.int(),
    isBlockedByCaller: z.boolean(),
    isBlockedByOtherParty: z.boolean(),
  })
  .meta({id: 'Enquiry'});

export const messagePageSchema = createPageSchema(messageSchema)
  .extend({
    enquiry: enquirySchema,
    sellerPhone: z
      .string()
      .nullable()
      .describe('For the buyer of a dealer or of a chatAndCall listing'),
  })
  .meta({id: 'MessagePage'});

export type EnquirySide = z.infer<typeof enquirySideSchema>;
export type SubjectIds = z.infer<typeof subjectIdsSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type EnquiryListing = z.infer<typeof enquiryListingSchema>;
export type EnquirySubject = z.infer<typeof enquirySubjectSchema>;
export type Enquiry = z.infer<typeof enquirySchema>;
