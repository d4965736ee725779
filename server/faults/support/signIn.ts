import supertest from 'supertest';
import type {Deployment, Server} from './createDeployment.js';

export type Session = Awaited<ReturnType<typeof signIn>>;

export function createClient(server: Server, accessToken: string) {
  return supertest.agent(server.url).auth(accessToken, {type: 'bearer'});
}

export async function signIn(
  deployment: Deployment,
  server: Server,
  phone: string,
) {
  await server.guest.post('/auth/otp/request').send({phone}).expect(200);
  const code = deployment.smsGateway.getTexts(phone).at(-1)?.slice(0, 6);
  const {body} = await server.guest
    .post('/auth/otp/verify')
    .send({phone, code})
    .expect(200);
  return {
    accessToken: String(body.accessToken),
    refreshToken: String(body.refreshToken),
    client: createClient(server, body.accessToken),
  };
}
