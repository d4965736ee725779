import {once} from 'node:events';
import {createServer} from 'node:http';
import {onTestFinished} from 'vitest';
import {PORTS} from './ports.js';

/** An HTTP gateway stub that records each message when its request arrives. */
export async function startSmsGateway() {
  const origin = `http://127.0.0.1:${PORTS.smsGateway}`;
  const messages: Array<{phone: string; text: string}> = [];
  let resumed = Promise.resolve();
  const server = createServer(async (request, response) => {
    const {searchParams} = new URL(request.url ?? '', origin);
    messages.push({
      phone: String(searchParams.get('to')),
      text: String(searchParams.get('text')),
    });
    await resumed;
    response.end();
  });
  await once(server.listen(PORTS.smsGateway, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    urlTemplate: `${origin}/?to={phone}&text={text}`,
    getTexts: (phone: string) =>
      messages.filter(sms => sms.phone === phone).map(sms => sms.text),
    /** Withholds every response until the returned function is called. */
    pauseResponses() {
      let resumeResponses = () => {};
      resumed = new Promise(resolve => (resumeResponses = resolve));
      return resumeResponses;
    },
  };
}
