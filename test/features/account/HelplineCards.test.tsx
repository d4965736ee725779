import {screen, userEvent} from '@testing-library/react-native';
import {buildAppSettings} from '../../factories/accounts';
import {createFakeDevice} from '../../fakes/createFakeDevice';
import {renderApp} from '../../support/renderApp';
import {startFakeApi} from '../../support/startFakeApi';

const NUMBERS = {
  helplinePhone: '+912000001800',
  messagingPhone: '+919000001800',
};

async function renderCards(numbers: object = NUMBERS) {
  const api = await startFakeApi({'GET /settings': buildAppSettings(numbers)});
  const device = createFakeDevice();
  await renderApp({api, device, path: 'more'});
  return device;
}

test('dials the helpline', async () => {
  const {appLinks} = await renderCards();

  await userEvent.press(await screen.findByText('Call helpline'));

  expect(appLinks.openedUrls).toEqual(['tel:+912000001800']);
});

test('opens WhatsApp with a prefilled message', async () => {
  const {appLinks} = await renderCards();

  await userEvent.press(await screen.findByText('Message us'));

  expect(appLinks.openedUrls).toEqual([
    expect.stringContaining('whatsapp://send?phone=919000001800&text=Hello%20'),
  ]);
});

test.each([
  {scheme: 'tel', title: 'Call helpline', phone: NUMBERS.helplinePhone},
  {scheme: 'whatsapp', title: 'Message us', phone: NUMBERS.messagingPhone},
])(
  'offers to copy the number when no app handles $scheme',
  async ({scheme, title, phone}) => {
    const {appLinks, clipboard} = await renderCards();
    appLinks.removeSchemeHandler(scheme);

    await userEvent.press(await screen.findByText(title));
    await userEvent.press(await screen.findByText('Copy number'));

    expect(clipboard.copiedTexts).toEqual([phone]);
  },
);

test('hides an option whose number is not set', async () => {
  await renderCards({helplinePhone: NUMBERS.helplinePhone});

  await screen.findByText('Call helpline');

  expect(screen.queryByText('Message us')).not.toBeOnTheScreen();
});
