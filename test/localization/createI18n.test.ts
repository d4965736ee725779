import {createI18n} from '../../src/localization/createI18n';

afterEach(() => jest.restoreAllMocks());

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const {t} = createI18n('en');

  expect([1, 2].map(count => t('enquiries.unread', {count}))).toEqual([
    '1 unread message',
    '2 unread messages',
  ]);
});
