import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {createGatewaySmsSender} from '../../src/sms/createGatewaySmsSender.js';

const SMS = {phone: '+919876543210', text: 'R & S &to=1', templateId: '11'};

async function startGateway(listener: RequestListener) {
  const gateway = createServer(listener).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => gateway.close().closeAllConnections());
  const {port} = gateway.address() as AddressInfo;
  return `http://127.0.0.1:${port}/?to={phone}&text={text}&id={templateId}`;
}

test('encodes each value as one query parameter', async () => {
  let parameters: string[][] = [];
  const url = await startGateway((request, response) => {
    parameters = [...new URLSearchParams(request.url?.slice(1))];
    response.writeHead(202).end();
  });

  await createGatewaySmsSender(url).sendSms(SMS);

  expect(parameters).toEqual([
    ['to', SMS.phone],
    ['text', SMS.text],
    ['id', SMS.templateId],
  ]);
});

test.each([
  {text: 'Swift', coding: '0'},
  {text: 'स्विफ़्ट', coding: '2'},
])('asks for coding $coding for $text', async ({text, coding}) => {
  let path: string | undefined;
  const url = await startGateway((request, response) => {
    path = request.url;
    response.end();
  });

  await createGatewaySmsSender(`${url}&coding={coding}`).sendSms({
    ...SMS,
    text,
  });

  expect(path).toContain(`&coding=${coding}`);
});

test('rejects when the gateway refuses the message', async () => {
  const url = await startGateway((_request, response) =>
    response.writeHead(403).end(),
  );

  await expect(createGatewaySmsSender(url).sendSms(SMS)).rejects.toThrow(
    'status 403',
  );
});

test('rejects when the gateway never answers', async () => {
  const url = await startGateway(() => {});

  await expect(createGatewaySmsSender(url, 1).sendSms(SMS)).rejects.toThrow(
    'timeout',
  );
});
