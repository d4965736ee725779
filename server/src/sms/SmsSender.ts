export interface Sms {
  /** E.164. */
  phone: string;
  text: string;
  /** The id under which the text's template is registered with India's DLT. */
  templateId?: string;
}

export interface SmsSender {
  /** Rejects unless the gateway accepted the message. */
  sendSms(sms: Sms): Promise<void>;
}
