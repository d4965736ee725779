import {z} from 'zod';
import {ENGLISH_LEGAL_TEXTS} from '../../appSettings/englishLegalTexts.js';
import {HINDI_LEGAL_TEXTS} from '../../appSettings/hindiLegalTexts.js';
import type {QueryExecutor} from '../../db/database.js';
import {appSettings} from '../../db/schema/appSettings.js';

const storedTextSchema = z.string().nullable();

const legalTextsSchema = z.object({
  disclaimer: z.string(),
  terms: z.string(),
  privacy: z.string(),
});

export const staffSettingsSchema = z
  .object({
    helplinePhone: storedTextSchema,
    helplineHours: storedTextSchema,
    messagingPhone: storedTextSchema,
    grievanceContact: storedTextSchema,
    disclaimer: storedTextSchema,
    terms: storedTextSchema,
    privacy: storedTextSchema,
    disclaimerHindi: storedTextSchema,
    termsHindi: storedTextSchema,
    privacyHindi: storedTextSchema,
    version: z.int(),
    defaultTexts: z
      .object({en: legalTextsSchema, hi: legalTextsSchema})
      .describe('What the app shows in place of a null legal text'),
  })
  .meta({id: 'StaffSettings'});

/** Until the first save there is no row, which reads as version 1 with nothing set. */
export async function loadStaffSettings(
  executor: QueryExecutor,
): Promise<z.infer<typeof staffSettingsSchema>> {
  const [row] = await executor.select().from(appSettings);
  return {
    helplinePhone: row?.helplinePhone ?? null,
    helplineHours: row?.helplineHours ?? null,
    messagingPhone: row?.messagingPhone ?? null,
    grievanceContact: row?.grievanceContact ?? null,
    disclaimer: row?.disclaimer ?? null,
    terms: row?.terms ?? null,
    privacy: row?.privacy ?? null,
    disclaimerHindi: row?.disclaimerHindi ?? null,
    termsHindi: row?.termsHindi ?? null,
    privacyHindi: row?.privacyHindi ?? null,
    version: row?.version ?? 1,
    defaultTexts: {en: ENGLISH_LEGAL_TEXTS, hi: HINDI_LEGAL_TEXTS},
  };
}
