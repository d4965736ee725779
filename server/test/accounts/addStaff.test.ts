import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {createSignedInUser} from '../factories/users.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const server = await setUpTestServer();

function runAddStaff(phone: string) {
  const DATABASE_URL = server.db.$client.options.connectionString;
  return promisify(execFile)('npm', ['run', 'staff:add', '--', phone], {
    env: {...process.env, DATABASE_URL},
  });
}

test('gives the number the editor role', async () => {
  const user = await createSignedInUser(server, {phone: '+919876543210'});

  await runAddStaff('98765 43210');

  const response = await user.client.get('/me');
  expect(response.body.role).toBe('editor');
});

test('prints the usage for an invalid number', async () => {
  await expect(runAddStaff('12345')).rejects.toThrow('Usage:');
});
