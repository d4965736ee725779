import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';

// Labels and the server's messages are plain text, not translation keys.
export const i18nProvider = polyglotI18nProvider(
  () => englishMessages,
  'en',
  [],
  {allowMissing: true},
);
