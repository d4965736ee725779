import {describe, expect, test} from 'vitest';
import {inputBuilders} from '../factories/staff.js';
import {createEditor} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function createRecord(resource: keyof typeof inputBuilders) {
  const editor = await createEditor(server);
  const input = await inputBuilders[resource](server, editor);
  const {body: record} = await editor.client
    .post(`/staff/${resource}`)
    .send(input)
    .expect(201);
  return {...editor, input, record, path: `/staff/${resource}/${record.id}`};
}

describe.each([
  ['brands', 'name'],
  ['models', 'name'],
  ['variants', 'name'],
  ['dealers', 'name'],
  ['articles', 'title'],
  ['charge-rules', 'source'],
] as const)('%s', (resource, textField) => {
  test('a created record is listed as it was sent', async () => {
    const {client, input, record} = await createRecord(resource);

    const {body} = await client.get(`/staff/${resource}?ids=${record.id}`);

    expect(body).toMatchObject({items: [input], totalCount: 1});
  });

  test('an empty body names the required fields', async () => {
    const {client} = await createEditor(server);

    const {body} = await client.post(`/staff/${resource}`).send({}).expect(422);

    expect(body.fieldErrors[textField].errorCode).toBe('REQUIRED');
  });

  test('an update is audited with only the fields that changed', async () => {
    const {client, id, record, path} = await createRecord(resource);

    await client
      .put(path)
      .send({...record, [textField]: 'Changed', expectedVersion: 1})
      .expect(200);

    const {body} = await client.get('/staff/audit-entries?action=update');
    expect(body.items).toMatchObject([{actorId: id, recordId: record.id}]);
    expect(body.items[0].changes).toEqual({
      [textField]: {from: record[textField], to: 'Changed'},
    });
  });

  test('of two concurrent updates to one version, only one is saved', async () => {
    const {client, record, path} = await createRecord(resource);

    const responses = await Promise.all(
      ['First', 'Second'].map(text =>
        client
          .put(path)
          .send({...record, [textField]: text, expectedVersion: 1}),
      ),
    );

    const [saved, refused] = responses.sort((a, b) => a.status - b.status);
    expect(refused.body.errorCode).toBe('VERSION_CONFLICT');
    await client.get(path).expect(200, saved.body);
  });

  test('a deleted record is gone', async () => {
    const {client, path} = await createRecord(resource);

    await client.delete(path).expect(204);

    await client.get(path).expect(404);
  });
});

test.each(['brands', 'models', 'variants', 'dealers'] as const)(
  '%s refuses a name that differs only in letter case',
  async resource => {
    const {client, input} = await createRecord(resource);

    const {body} = await client
      .post(`/staff/${resource}`)
      .send({...input, name: input.name.toUpperCase()})
      .expect(409);

    expect(body.fieldErrors).toHaveProperty('name');
  },
);

test('an audit entry holds no full phone number', async () => {
  const {client} = await createRecord('dealers');

  const {body} = await client.get('/staff/audit-entries');

  expect(body.items[0].changes).toMatchObject({
    phone: {to: '••••••0000'},
    loginPhone: {to: '••••••3210'},
  });
});
