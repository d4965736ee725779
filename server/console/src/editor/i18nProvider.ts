import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import {formatTotal} from './data/formatTotal';

const messages = {
  ra: {
    ...englishMessages.ra,
    navigation: {
      ...englishMessages.ra.navigation,
      partial_page_range_info: `%{offsetBegin}-%{offsetEnd} of ${formatTotal(undefined)}`,
    },
    notification: {...englishMessages.ra.notification, deleted: 'Deleted.'},
  },
};

// Labels and the server's messages are plain text, not translation keys.
export const i18nProvider = polyglotI18nProvider(() => messages, 'en', [], {
  allowMissing: true,
});
