import {z} from 'zod';
import {assertFound} from '../http/ApiError.js';
import {defineRoute} from '../http/defineRoute.js';

const APP_ID = 'com.pahiya.app';
const SHARED_PATHS = ['/l/*', '/m/*', '/a/*'];

const getAndroidAssetLinks = defineRoute({
  operationId: 'getAndroidAssetLinks',
  summary:
    'Lets shared links open the Android app, once ANDROID_CERT_FINGERPRINT is set',
  method: 'get',
  path: '/.well-known/assetlinks.json',
  access: 'public',
  response: z.array(z.looseObject({})),
  async handler({context}) {
    const fingerprint = context.settings.androidCertFingerprint;
    assertFound(fingerprint, 'The Android app link file');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: [fingerprint],
        },
      },
    ];
  },
});

const getAppleSiteAssociation = defineRoute({
  operationId: 'getAppleSiteAssociation',
  summary: 'Lets shared links open the iOS app, once APPLE_TEAM_ID is set',
  method: 'get',
  path: '/.well-known/apple-app-site-association',
  access: 'public',
  response: z.looseObject({}),
  async handler({context}) {
    const teamId = context.settings.appleTeamId;
    assertFound(teamId, 'The iOS app link file');
    const components = SHARED_PATHS.map(path => ({'/': path}));
    return {
      applinks: {details: [{appIDs: [`${teamId}.${APP_ID}`], components}]},
    };
  },
});

export const appLinkFiles = [getAndroidAssetLinks, getAppleSiteAssociation];
