import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import type {SceneContext, Scenes} from '../Scene';

type Login = 'buyer' | 'seller';

const MESSAGES_PATH = /^\/enquiries\/.+\/messages$/;
const FRAUD_PREVIEW = /army officer/;

export const scenes: Scenes = {
  'inbox-buyer': context => openInbox(context, 'buyer'),
  'inbox-seller': async context => {
    await openInbox(context, 'seller');
    await context.page.getByText('Karthik Rao').first().waitFor();
    await context.page.getByRole('progressbar').waitFor({state: 'hidden'});
  },
  'inbox-guest': ({app}) => app.openPath('/inbox'),
  'inbox-loading': async context => {
    await context.app.stallRequests('/enquiries');
    await openInbox(context, 'buyer');
  },
  'inbox-empty': async context => {
    await context.app.stubResponse('/enquiries', {items: [], nextCursor: null});
    await openInbox(context, 'buyer');
  },
  'inbox-error': async context => {
    await context.app.failRequests('/enquiries');
    await openInbox(context, 'buyer');
  },
  'inbox-offline': async context => {
    await openInbox(context, 'buyer');
    await context.page.getByText(FRAUD_PREVIEW).first().waitFor();
    await context.app.goOffline();
  },
  'inbox-offline-uncached': async context => {
    await context.app.goOffline();
    await openInbox(context, 'buyer');
  },
  thread: context => openThread(context, /Rohit/),
  'thread-dealer': context => openThread(context, /Hello Asha/),
  'thread-fraud': context => openThread(context, FRAUD_PREVIEW),
  'thread-loading': async context => {
    await context.app.stallRequests(MESSAGES_PATH);
    await openInbox(context, 'buyer');
    await context.page.getByRole('button', {name: /Rohit/}).first().click();
  },
  'thread-error': async context => {
    await context.app.failRequests(MESSAGES_PATH);
    await openInbox(context, 'buyer');
    await context.page.getByRole('button', {name: /Rohit/}).first().click();
  },
  'thread-not-found': async ({app}) => {
    await app.signIn(testPhoneNumbers.buyer);
    await app.openPath('/enquiry/unknown');
  },
  'thread-offline': async context => {
    await openThread(context, /Rohit/);
    await context.app.goOffline();
  },
  'menu-offline': async context => {
    await openThread(context, /Rohit/);
    await context.page.getByLabel(context.t('enquiries.options')).click();
    await context.app.goOffline();
  },
  'thread-unsent': async context => {
    const {page, app, t} = context;
    await openThread(context, /Rohit/);
    await app.failRequests(MESSAGES_PATH);
    await page.getByRole('textbox').fill('11 am suits me. See you then!');
    await page
      .getByRole('button', {name: t('enquiries.send'), exact: true})
      .click();
    await page.getByText(t('enquiries.notSent')).waitFor();
  },
  'thread-new': async ({app}) => {
    const {items} = await app.fetchJson<{items: Array<{id: string}>}>(
      '/listings?vehicleType=bike&city=delhi',
    );
    await app.signIn(testPhoneNumbers.buyer);
    await app.openPath(`/enquiry?listingId=${items[0]?.id}`);
  },
  'thread-blocked': async context => {
    await context.page.route(/\/messages$/, async route => {
      const json = await (await route.fetch()).json();
      json.enquiry.isBlockedByCaller = true;
      await route.fulfill({json});
    });
    await openThread(context, FRAUD_PREVIEW);
  },
  'thread-removed-message': async context => {
    await context.page.route(/\/messages$/, async route => {
      const json = await (await route.fetch()).json();
      Object.assign(json.items[0], {isRemoved: true, message: ''});
      await route.fulfill({json});
    });
    await openThread(context, /Rohit/);
  },
  menu: context => pressInFraudThread(context, context.t('enquiries.options')),
  block: context => pressInFraudThread(context, context.t('enquiries.block')),
  report: context => pressInFraudThread(context, context.t('reports.report')),
};

async function openInbox({app}: SceneContext, login: Login): Promise<void> {
  await app.signIn(testPhoneNumbers[login]);
  await app.openPath('/inbox');
}

async function openThread(context: SceneContext, name: RegExp): Promise<void> {
  const {page, t} = context;
  await openInbox(context, 'buyer');
  await page.getByRole('button', {name}).first().click();
  await page.getByRole('button', {name: t('enquiries.options')}).waitFor();
}

async function pressInFraudThread(
  context: SceneContext,
  name: string,
): Promise<void> {
  await openThread(context, FRAUD_PREVIEW);
  await context.page.getByRole('button', {name, exact: true}).click();
}
