import {z} from 'zod';
import {appSettings} from '../../db/schema/appSettings.js';
import {defineRoute} from '../../http/defineRoute.js';
import {contactPhoneSchema} from '../../http/phoneSchemas.js';
import {assertVersion} from '../assertVersion.js';
import {largeJsonParser} from '../largeJsonParser.js';
import {recordAuditEntry} from '../recordAuditEntry.js';
import {runStaffTransaction} from '../runStaffTransaction.js';
import {
  createOptionalSchema,
  createOptionalTextSchema,
  expectedVersionSchema,
} from '../staffFieldSchemas.js';
import {loadStaffSettings, staffSettingsSchema} from './loadStaffSettings.js';

const legalTextSchema = createOptionalTextSchema(50_000);

export const updateStaffSettings = defineRoute({
  operationId: 'updateStaffSettings',
  summary: 'Replaces the settings if they are still at expectedVersion',
  method: 'put',
  path: '/staff/settings',
  access: 'editor',
  body: z
    .object({
      helplinePhone: createOptionalSchema(contactPhoneSchema),
      helplineHours: createOptionalTextSchema(120),
      // WhatsApp Business also runs on landline and toll-free numbers.
      messagingPhone: createOptionalSchema(contactPhoneSchema),
      grievanceContact: createOptionalTextSchema(500),
      disclaimer: legalTextSchema,
      terms: legalTextSchema,
      privacy: legalTextSchema,
      disclaimerHindi: legalTextSchema,
      termsHindi: legalTextSchema,
      privacyHindi: legalTextSchema,
      expectedVersion: expectedVersionSchema,
    })
    .meta({id: 'UpdateSettingsRequest'}),
  bodyParser: largeJsonParser,
  response: staffSettingsSchema,
  handler: ({context, user, body: {expectedVersion, ...newValues}}) =>
    runStaffTransaction(context, async tx => {
      const previousValues = await loadStaffSettings(tx);
      assertVersion(previousValues.version, expectedVersion);
      const row = {...newValues, version: expectedVersion + 1};
      await tx
        .insert(appSettings)
        .values(row)
        .onConflictDoUpdate({target: appSettings.id, set: row});
      await recordAuditEntry(context, tx, {
        actorId: user.id,
        action: 'update',
        resource: 'settings',
        recordId: 'settings',
        recordLabel: 'Settings',
        previousValues,
        newValues,
      });
      return {...previousValues, ...row};
    }),
});
