import {loadAppSettings} from '../appSettings/loadAppSettings.js';
import {defineRoute, type Route} from '../http/defineRoute.js';
import {sendPage} from './sendPage.js';

export const legalPages = [
  defineLegalPage('terms', 'Terms'),
  defineLegalPage('privacy', 'Privacy'),
];

function defineLegalPage(document: 'terms' | 'privacy', title: string): Route {
  return defineRoute({
    operationId: `get${title}Page`,
    summary: `The ${document} text as a public page`,
    method: 'get',
    path: `/${document}`,
    access: 'public',
    responseContentType: 'text/html',
    async handler({context, response}) {
      const settings = await loadAppSettings(context.db);
      sendPage(response, {
        template: 'legal',
        title,
        text: settings[document],
        grievanceContact: settings.grievanceContact,
      });
    },
  });
}
