import {expect, test} from 'vitest';
import {environmentSchema} from '../../src/config.js';
import {sendNotification} from '../../src/sms/sendNotification.js';
import {createPhone} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();
server.context.settings.sms = {
  signInCodeCaps: {perRecipient: 1, perServer: 2},
  notificationCaps: {perRecipient: 2, perServer: 3},
  templateIds: {listingApproved: '1107'},
};

const PHONE = '+919876543210';

function sendApproval(phone = PHONE) {
  return sendNotification(server.context, phone, 'listingApproved', {
    listingTitle: '2019 Maruti Suzuki Swift',
  });
}

function requestCode(phone: string) {
  return server.guest.post('/auth/otp/request').send({phone});
}

test("sends the template's DLT id", async () => {
  await sendApproval();

  expect(server.smsSender.sentMessages).toMatchObject([{templateId: '1107'}]);
});

test('fills in a readable date and the console link', async () => {
  await sendNotification(server.context, PHONE, 'dealerNewBooking', {
    modelName: 'Creta',
    date: '2027-01-12',
  });

  expect(server.smsSender.sentMessages[0].text).toBe(
    'New Pahiya test drive request for Creta on 12 Jan. Confirm it at https://pahiya.test/console',
  );
});

test("drops concurrent notifications over a recipient's cap", async () => {
  await Promise.all(Array.from({length: 6}, () => sendApproval()));

  expect(server.smsSender.sentMessages).toHaveLength(2);
});

test("drops notifications over the server's cap", async () => {
  await Promise.all(Array.from({length: 6}, () => sendApproval(createPhone())));

  expect(server.smsSender.sentMessages).toHaveLength(3);
});

test('rejects on a gateway failure without using the budget', async () => {
  server.smsSender.isFailing = true;
  for (let index = 0; index < 4; index++) {
    await expect(sendApproval()).rejects.toThrow('status 503');
  }
  server.smsSender.isFailing = false;

  await sendApproval();

  expect(server.smsSender.sentMessages).toHaveLength(1);
});

test('sends a sign-in code when the notification budget is spent', async () => {
  await Promise.all([PHONE, PHONE, createPhone()].map(sendApproval));

  await requestCode(PHONE).expect(200);
});

test("refuses a sign-in code over the server's cap", async () => {
  await requestCode(createPhone());
  await requestCode(createPhone());

  await requestCode(PHONE).expect(429);
});

test('reads template ids from name=id pairs', () => {
  const templateIds = environmentSchema.shape.SMS_TEMPLATE_IDS.parse(
    'signInCode=11, newEnquiry=12',
  );

  expect(templateIds).toEqual({signInCode: '11', newEnquiry: '12'});
});

test.each(['unknownName=11', 'signInCode', 'signInCode=abc'])(
  'refuses the template id setting %s',
  text => {
    const result = environmentSchema.shape.SMS_TEMPLATE_IDS.safeParse(text);

    expect(result.success).toBe(false);
  },
);
