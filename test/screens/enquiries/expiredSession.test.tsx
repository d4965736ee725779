import {screen} from '@testing-library/react-native';
import {buildSession} from '../../factories/accounts';
import {buildMessagePage} from '../../factories/enquiries';
import {pressButton, typeText} from '../../support/sellForm';
import {signInThroughSheet} from '../../support/signInThroughSheet';
import {createErrorResponse} from '../../support/startFakeApi';
import {ENQUIRY_PATH, openThread} from './openThread';

test("the next user does not see an expired session's unsent message", async () => {
  const {api} = await openThread();
  const unauthenticated = createErrorResponse(401, 'UNAUTHENTICATED');
  const session = buildSession();
  Object.assign(api.routes, {
    [`POST ${ENQUIRY_PATH}/messages`]: unauthenticated,
    'POST /auth/refresh': unauthenticated,
    'POST /auth/otp/request': {resendDelaySeconds: 30},
    'POST /auth/otp/verify': {...session, user: {...session.user, id: 'next'}},
    [`GET ${ENQUIRY_PATH}/messages`]: buildMessagePage(),
  });
  await typeText('Message', 'My private offer');
  await pressButton('Send');

  await signInThroughSheet('9123456780');

  await screen.findByRole('heading', {name: 'Rohit'});
  expect(screen.queryByText('My private offer')).not.toBeOnTheScreen();
});
