import {expect, test} from 'vitest';
import {deleteExpiredCredentialsJob} from '../../src/accounts/deleteExpiredCredentialsJob.js';
import {addDays} from '../../src/calendar.js';
import {retainedSuspensions} from '../../src/db/schema/accounts.js';
import {createEditor, createSignedInUser} from '../factories/users.js';
import {OTP_CODE, setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function deleteSuspendedAccount() {
  const {client, phone} = await createSignedInUser(server, {
    suspendedAt: server.clock.now(),
  });
  await client.delete('/me').expect(204);
  return phone;
}

async function signIn(phone: string) {
  await server.guest.post('/auth/otp/request').send({phone});
  const {body} = await server.guest
    .post('/auth/otp/verify')
    .send({phone, code: OTP_CODE})
    .expect(200);
  const headers = {Authorization: `Bearer ${body.accessToken}`};
  return {
    id: body.user.id,
    updateProfile: () =>
      server.guest.patch('/me').set(headers).send({displayName: 'Ravi'}),
    deleteAccount: () => server.guest.delete('/me').set(headers),
  };
}

function advanceDays(dayCount: number) {
  server.clock.setTime(addDays(server.clock.now(), dayCount));
}

test('a new account on the number of a suspended one is suspended', async () => {
  const phone = await deleteSuspendedAccount();
  advanceDays(179);

  const account = await signIn(phone);

  const {body} = await account.updateProfile();
  expect(body.errorCode).toBe('ACCOUNT_SUSPENDED');
});

test('the suspension survives a second deletion', async () => {
  const phone = await deleteSuspendedAccount();
  await (await signIn(phone)).deleteAccount().expect(204);

  const account = await signIn(phone);

  await account.updateProfile().expect(403);
});

test('a reinstated user stays active at the next sign-in', async () => {
  const phone = await deleteSuspendedAccount();
  const {id} = await signIn(phone);
  const editor = await createEditor(server);
  await editor.client.post(`/staff/users/${id}/reinstate`).expect(200);
  advanceDays(1);

  const account = await signIn(phone);

  await account.updateProfile().expect(200);
});

test('a number that was added to the staff is not suspended', async () => {
  const phone = await deleteSuspendedAccount();
  const editor = await createEditor(server);
  await editor.client.post('/staff/members').send({phone}).expect(201);

  const account = await signIn(phone);

  await account.updateProfile().expect(200);
});

test('the suspension ends 180 days after the deletion', async () => {
  const phone = await deleteSuspendedAccount();
  advanceDays(180);

  const account = await signIn(phone);

  await account.updateProfile().expect(200);
});

test('the retained row does not hold the number', async () => {
  const phone = await deleteSuspendedAccount();

  const rows = await server.db.select().from(retainedSuspensions);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(phone.slice(-10));
});

test('the clean-up job deletes an expired row', async () => {
  await deleteSuspendedAccount();
  advanceDays(181);

  await deleteExpiredCredentialsJob.handler(server.context, {});

  expect(await server.db.$count(retainedSuspensions)).toBe(0);
});

test('nothing is retained of an account that is not suspended', async () => {
  const {client} = await createSignedInUser(server);

  await client.delete('/me').expect(204);

  expect(await server.db.$count(retainedSuspensions)).toBe(0);
});
