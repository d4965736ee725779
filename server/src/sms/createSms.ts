import type {ServerSettings} from '../context.js';
import {sanitizeSmsValue} from './sanitizeSmsValue.js';
import type {Sms} from './SmsSender.js';
import {
  SMS_TEMPLATES,
  type SmsTemplateName,
  type SmsValues,
} from './smsTemplates.js';

const dateFormat = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export function createSms<Name extends SmsTemplateName>(
  settings: ServerSettings,
  phone: string,
  templateName: Name,
  values: SmsValues<Name>,
): Sms {
  const text = SMS_TEMPLATES[templateName].replace(
    /\{(\w+)\}/g,
    (_match, name: string) => {
      if (name === 'consoleUrl') {
        return `${settings.publicUrl}/console`;
      }
      const value = values[name as keyof SmsValues<Name>];
      return name === 'date'
        ? dateFormat.format(new Date(value))
        : sanitizeSmsValue(value);
    },
  );
  return {phone, text, templateId: settings.sms.templateIds[templateName]};
}
