import {sql} from 'drizzle-orm';
import {check, integer, pgTable, text} from 'drizzle-orm/pg-core';
import {version} from '../columns.js';

/** At most one row. A null legal text, or no row, means the built-in default. */
export const appSettings = pgTable(
  'app_settings',
  {
    id: integer().primaryKey().default(1),
    helplinePhone: text(),
    helplineHours: text(),
    messagingPhone: text(),
    grievanceContact: text(),
    disclaimer: text(),
    terms: text(),
    privacy: text(),
    disclaimerHindi: text(),
    termsHindi: text(),
    privacyHindi: text(),
    version: version(),
  },
  table => [check('app_settings_single_row', sql`${table.id} = 1`)],
);
