import axios from 'axios';
import {createRandomPhone} from '../../dev/automation/createRandomPhone';
import {TEST_OTP_CODE} from '../../dev/automation/createSession';

/**
 * Signs in on the real server, as a new user unless `phone` is given. `client` sends
 * the bearer token. A number can sign in only five times an hour.
 */
export async function signInOverHttp(
  baseURL: string,
  {phone = createRandomPhone(), displayName = 'Kavya Iyer'} = {},
) {
  await axios.post('/auth/otp/request', {phone}, {baseURL});
  const {data: session} = await axios.post(
    '/auth/otp/verify',
    {phone, code: TEST_OTP_CODE},
    {baseURL},
  );
  const client = axios.create({
    baseURL,
    headers: {Authorization: `Bearer ${session.accessToken}`},
  });
  const {data: user} = await client.patch('/me', {displayName});
  return {...session, user, client};
}
