import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';

const messages = {
  ra: {
    ...englishMessages.ra,
    notification: {...englishMessages.ra.notification, deleted: 'Deleted.'},
  },
};

// Labels and the server's messages are plain text, not translation keys.
export const i18nProvider = polyglotI18nProvider(() => messages, 'en', [], {
  allowMissing: true,
});
