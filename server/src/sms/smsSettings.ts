import type {SmsTemplateName} from './smsTemplates.js';

export interface SmsDailyCaps {
  perRecipient: number;
  perServer: number;
}

export interface SmsSettings {
  signInCodeCaps: SmsDailyCaps;
  notificationCaps: SmsDailyCaps;
  templateIds: Partial<Record<SmsTemplateName, string>>;
}

export const DEFAULT_SMS_SETTINGS: SmsSettings = {
  signInCodeCaps: {perRecipient: 30, perServer: 10_000},
  notificationCaps: {perRecipient: 30, perServer: 10_000},
  templateIds: {},
};
