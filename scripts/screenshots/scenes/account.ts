import {createRandomPhone} from '../../../dev/automation/createRandomPhone';
import {TEST_OTP_CODE} from '../../../dev/automation/createSession';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import {pressButton} from '../pressButton';
import type {SceneContext, Scenes} from '../Scene';

export const scenes: Scenes = {
  'signed-out': ({app}) => app.openPath('/profile'),
  'sign-in-phone': openSignInSheet,
  'sign-in-wait': async context => {
    await context.app.stubResponse(
      '/auth/otp/request',
      {errorCode: 'RATE_LIMITED'},
      429,
    );
    await submitPhone(context);
  },
  'sign-in-offline': async context => {
    await context.app.goOffline();
    await openSignInSheet(context);
  },
  'sign-in-privacy': async context => {
    await openSignInSheet(context);
    await pressButton(context, context.t('account.legal.privacy'));
  },
  'sign-in-code': context => enterCode(context, '481'),
  'sign-in-invalid-code': context => enterCode(context, '000000'),
  'sign-in-name': context => enterCode(context, TEST_OTP_CODE),
  'more-guest': ({app}) => app.openPath('/more'),
  'more-signed-in': context => openSignedIn(context, '/more'),
  'more-end': async context => {
    await openSignedIn(context, '/more');
    await context.page.getByText(context.t('account.helpline.call')).waitFor();
    await context.app.scrollDown(2000);
  },
  'more-offline': async context => {
    await openSignedIn(context, '/more');
    await context.page.getByText(context.t('account.helpline.call')).waitFor();
    await context.app.goOffline();
  },
  language: async ({app, page, t}) => {
    await app.openPath('/more');
    await page.getByText(t('more.language')).click();
  },
  'sign-out-confirm': async context => {
    await openSignedIn(context, '/more');
    await pressButton(context, context.t('account.signOut.action'));
  },
  'helpline-copy': async ({app, page, t}) => {
    await app.openPath('/more');
    await page.getByText(t('account.helpline.message')).click();
  },
  profile: context => openSignedIn(context, '/profile'),
  'profile-invalid': async context => {
    const {page, t} = context;
    await openSignedIn(context, '/profile');
    await page.getByLabel(t('account.profile.nameLabel')).fill('');
    await pressButton(context, t('account.profile.save'));
  },
  'profile-offline': async context => {
    await context.app.goOffline();
    await openSignedIn(context, '/profile');
  },
  'profile-discard': async context => {
    const {page, t} = context;
    await openSignedIn(context, '/profile');
    await page.getByLabel(t('account.profile.nameLabel')).fill('Asha');
    await pressButton(context, t('common.back'));
  },
  deletion: context => openSignedIn(context, '/profile/delete'),
  'deletion-confirm': async context => {
    await openSignedIn(context, '/profile/delete');
    await pressButton(context, context.t('account.deletion.action'));
  },
  'deletion-offline': async context => {
    await context.app.goOffline();
    await openSignedIn(context, '/profile/delete');
  },
  disclaimer: ({app}) => app.openPath('/legal/disclaimer'),
  privacy: ({app}) => app.openPath('/legal/privacy'),
  'terms-loading': async ({app}) => {
    await app.stallRequests('/settings');
    await app.openPath('/legal/terms');
  },
  'terms-error': async ({app}) => {
    await app.failRequests('/settings');
    await app.openPath('/legal/terms');
  },
  'terms-offline': async ({app}) => {
    await app.goOffline();
    await app.openPath('/legal/terms');
  },
};

async function openSignedIn({app}: SceneContext, path: string): Promise<void> {
  await app.signIn(testPhoneNumbers.buyer);
  await app.openPath(path);
}

async function openSignInSheet(context: SceneContext): Promise<void> {
  await context.app.openPath('/profile');
  await pressButton(context, context.t('account.signIn.action'));
}

async function submitPhone(context: SceneContext): Promise<void> {
  const {page, t} = context;
  await openSignInSheet(context);
  await page
    .getByLabel(t('account.signIn.phoneLabel'))
    .fill(createRandomPhone().slice(-10));
  await pressButton(context, t('account.signIn.sendCode'));
}

async function enterCode(context: SceneContext, code: string): Promise<void> {
  await submitPhone(context);
  await context.page
    .getByLabel(context.t('account.signIn.codeLabel'), {exact: true})
    .fill(code);
}
