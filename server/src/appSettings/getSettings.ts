import {defineRoute} from '../http/defineRoute.js';
import {appSettingsSchema, loadAppSettings} from './loadAppSettings.js';

export const getSettings = defineRoute({
  operationId: 'getSettings',
  summary: 'Helpline numbers, grievance contact and legal texts',
  method: 'get',
  path: '/settings',
  access: 'public',
  response: appSettingsSchema,
  handler: ({context}) =>
    context.responseCache.getOrLoad('settings', () =>
      loadAppSettings(context.db),
    ),
});
