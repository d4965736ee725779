import {describe, expect, test} from 'vitest';
import {createOwnListing} from '../factories/listings.js';
import {
  createEditor,
  createSignedInUser,
  createUser,
} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

describe('users', () => {
  test('a typed number finds its user, and is shown masked', async () => {
    const {client} = await createEditor(server);
    const {id} = await createUser(server, {phone: '+919876543210'});

    const {body} = await client.get('/staff/users').query({q: '98765 43210'});

    expect(body.items).toMatchObject([{id, maskedPhone: '••••••3210'}]);
  });

  test("suspension takes down the user's live listings", async () => {
    const {client} = await createEditor(server);
    const {listing, path} = await createOwnListing(server);

    const {body} = await client.post(
      `/staff/users/${listing.sellerId}/suspend`,
    );

    expect(body).toMatchObject({isSuspended: true, listingCount: 1});
    await server.guest.get(path).expect(404);
  });

  test('a reinstated user can write again', async () => {
    const {client} = await createEditor(server);
    const user = await createSignedInUser(server, {suspendedAt: new Date()});

    await client.post(`/staff/users/${user.id}/reinstate`).expect(200);

    await user.client.patch('/me').send({displayName: 'Asha K'}).expect(200);
  });

  test('an editor cannot be suspended', async () => {
    const {client, id} = await createEditor(server);

    await client.post(`/staff/users/${id}/suspend`).expect(409);
  });
});

describe('members', () => {
  test('only editors are listed', async () => {
    const {client, id} = await createEditor(server);
    await createUser(server);

    const {body} = await client.get('/staff/members');

    expect(body).toMatchObject({items: [{id}], totalCount: 1});
  });

  test('an added number gains access at once', async () => {
    const {client} = await createEditor(server);
    const user = await createSignedInUser(server);

    await client.post('/staff/members').send({phone: user.phone}).expect(201);

    await user.client.get('/staff/dashboard').expect(200);
  });

  test('an added number is masked in the audit log', async () => {
    const {client} = await createEditor(server);

    await client.post('/staff/members').send({phone: '98765 43210'});

    const {text} = await client.get('/staff/audit-entries');
    expect(text).toContain('••••••3210');
    expect(text).not.toContain('9876543210');
  });

  test('an editor cannot be added twice', async () => {
    const {client, phone} = await createEditor(server);

    await client.post('/staff/members').send({phone}).expect(409);
  });

  test('a removed editor loses access at once', async () => {
    const {client} = await createEditor(server);
    const other = await createEditor(server);

    await client.delete(`/staff/members/${other.id}`).expect(204);

    await other.client.get('/staff/dashboard').expect(403);
  });

  test('one editor remains when the last two leave concurrently', async () => {
    const editors = [await createEditor(server), await createEditor(server)];

    const responses = await Promise.all(
      editors.map(({client, id}) => client.delete(`/staff/members/${id}`)),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([204, 409]);
  });
});
