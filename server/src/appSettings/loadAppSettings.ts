import {z} from 'zod';
import type {QueryExecutor} from '../db/database.js';
import {appSettings} from '../db/schema/appSettings.js';
import {ENGLISH_LEGAL_TEXTS} from './englishLegalTexts.js';
import {HINDI_LEGAL_TEXTS} from './hindiLegalTexts.js';

const legalTextSchema = z.string().meta({
  description:
    'Plain text. Each line is a paragraph, or a heading if it starts with "# "',
});

export const appSettingsSchema = z
  .object({
    helplinePhone: z.string().nullable(),
    helplineHours: z.string().nullable(),
    messagingPhone: z.string().nullable(),
    grievanceContact: z.string().nullable(),
    disclaimer: legalTextSchema,
    terms: legalTextSchema,
    privacy: legalTextSchema,
    disclaimerHindi: legalTextSchema,
    termsHindi: legalTextSchema,
    privacyHindi: legalTextSchema,
  })
  .meta({id: 'AppSettings'});

/**
 * An operator's English text also replaces the built-in Hindi one until it is
 * translated, so that the two languages never state different terms.
 */
export async function loadAppSettings(
  executor: QueryExecutor,
): Promise<z.infer<typeof appSettingsSchema>> {
  const [row] = await executor.select().from(appSettings);
  return {
    helplinePhone: row?.helplinePhone ?? null,
    helplineHours: row?.helplineHours ?? null,
    messagingPhone: row?.messagingPhone ?? null,
    grievanceContact: row?.grievanceContact ?? null,
    disclaimer: row?.disclaimer ?? ENGLISH_LEGAL_TEXTS.disclaimer,
    terms: row?.terms ?? ENGLISH_LEGAL_TEXTS.terms,
    privacy: row?.privacy ?? ENGLISH_LEGAL_TEXTS.privacy,
    disclaimerHindi:
      row?.disclaimerHindi ?? row?.disclaimer ?? HINDI_LEGAL_TEXTS.disclaimer,
    termsHindi: row?.termsHindi ?? row?.terms ?? HINDI_LEGAL_TEXTS.terms,
    privacyHindi:
      row?.privacyHindi ?? row?.privacy ?? HINDI_LEGAL_TEXTS.privacy,
  };
}
