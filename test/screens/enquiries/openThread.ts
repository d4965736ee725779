import {screen} from '@testing-library/react-native';
import {buildMessage, buildMessagePage} from '../../factories/enquiries';
import {createSignedInDevice} from '../../support/createSignedInDevice';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

export const ENQUIRY_PATH = '/enquiries/swift-enquiry';

/** Serves `page`, and stores in it what the buyer sends. */
export async function openThread(
  page = buildMessagePage(),
  device = createSignedInDevice(),
) {
  const api = await startFakeApi({
    [`GET ${ENQUIRY_PATH}/messages`]: page,
    [`POST ${ENQUIRY_PATH}/messages`]: ({body}) => storeMessage(body),
  });

  function storeMessage({messageId, message}) {
    const sequence = page.items.length + 1;
    page.items.unshift(
      buildMessage({id: messageId, sequence, senderSide: 'buyer', message}),
    );
    return page.items[0];
  }

  await renderApp({api, path: 'enquiry/swift-enquiry', device});
  await screen.findByRole('heading', {name: 'Rohit'});
  return {api, device, storeMessage};
}
