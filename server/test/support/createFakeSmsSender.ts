import type {Sms} from '../../src/sms/SmsSender.js';

export function createFakeSmsSender() {
  return {
    sentMessages: [] as Sms[],
    isFailing: false,
    async sendSms(sms: Sms) {
      if (this.isFailing) {
        throw new Error('The SMS gateway answered with status 503');
      }
      this.sentMessages.push(sms);
    },
  };
}
