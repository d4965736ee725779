import {expect, test} from 'vitest';
import {createSignedInUser} from '../factories/users.js';
import {OTP_CODE, setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function submitForm(fields: object) {
  return server.guest.post('/delete-account').type('form').send(fields);
}

test('deletes the account after the right code', async () => {
  const user = await createSignedInUser(server);
  await submitForm({phone: user.phone.slice(3)}).expect(200);

  await submitForm({phone: user.phone, code: OTP_CODE}).expect(
    200,
    /Your account is deleted/,
  );

  await user.client.get('/me').expect(401);
});

test.each(['000000', 'abc', ''])(
  'keeps the account after the wrong code %j',
  async code => {
    const user = await createSignedInUser(server);
    await submitForm({phone: user.phone});

    await submitForm({phone: user.phone, code}).expect(422, /Invalid code/);

    await user.client.get('/me').expect(200);
  },
);

test('keeps the account when no code was requested', async () => {
  const user = await createSignedInUser(server);

  await submitForm({phone: user.phone, code: OTP_CODE}).expect(422, /expired/);

  await user.client.get('/me').expect(200);
});

test('explains an invalid number and keeps what was typed', async () => {
  const response = await submitForm({phone: '12345'}).expect(
    422,
    /10-digit Indian mobile number/,
  );

  expect(response.text).toContain('value="12345"');
});
