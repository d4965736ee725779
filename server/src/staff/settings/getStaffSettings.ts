import {defineRoute} from '../../http/defineRoute.js';
import {loadStaffSettings, staffSettingsSchema} from './loadStaffSettings.js';

export const getStaffSettings = defineRoute({
  operationId: 'getStaffSettings',
  summary: 'The helpline and legal settings as they are stored',
  method: 'get',
  path: '/staff/settings',
  access: 'editor',
  response: staffSettingsSchema,
  handler: ({context}) => loadStaffSettings(context.db),
});
