import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import supertest from 'supertest';
import {expect, onTestFinished, test} from 'vitest';
import {createApp} from '../../src/app.js';
import {setUpTestServer} from '../support/setUpTestServer.js';

const {context, db} = await setUpTestServer();

/** Sends one rate-limited request for each header, and counts the counters they used. */
async function countClients(trustProxyHops: number, headers: string[]) {
  const settings = {...context.settings, trustProxyHops};
  const listener = createApp({...context, settings}).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  const {port} = listener.address() as AddressInfo;
  for (const header of headers) {
    await supertest(`http://127.0.0.1:${port}`)
      .post('/feedback')
      .set('X-Forwarded-For', header)
      .send({text: 'The map is useful.', appVersion: '1.0.0'});
  }
  const {rowCount} = await db.$client.query('SELECT FROM rate_limits');
  return rowCount;
}

test('ignores X-Forwarded-For without a proxy', async () => {
  expect(await countClients(0, ['203.0.113.1', '203.0.113.2'])).toBe(1);
});

test('tells clients apart behind a proxy', async () => {
  expect(await countClients(1, ['203.0.113.1', '203.0.113.2'])).toBe(2);
});

test("ignores the addresses that a client puts before the proxy's entry", async () => {
  const headers = ['192.0.2.1, 203.0.113.1', '192.0.2.2, 203.0.113.1'];

  expect(await countClients(1, headers)).toBe(1);
});

test('skips the inner proxy when there are two', async () => {
  const headers = ['203.0.113.1, 10.0.0.1', '203.0.113.2, 10.0.0.1'];

  expect(await countClients(2, headers)).toBe(2);
});

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 1],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 2],
  ['::ffff:203.0.113.1', '203.0.113.1', 1],
  ['::ffff:203.0.113.1', '::ffff:203.0.113.2', 2],
])('counts %s and %s as %i', async (first, second, expectedCount) => {
  expect(await countClients(1, [first, second])).toBe(expectedCount);
});
