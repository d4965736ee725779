import type {Route} from '../http/defineRoute.js';
import {deleteMe} from './deleteMe.js';
import {getMe} from './getMe.js';
import {logOut} from './logOut.js';
import {refreshTokens} from './refreshTokens.js';
import {requestOtp} from './requestOtp.js';
import {updateMe} from './updateMe.js';
import {verifyOtp} from './verifyOtp.js';

export const accountRoutes: Route[] = [
  requestOtp,
  verifyOtp,
  refreshTokens,
  logOut,
  getMe,
  updateMe,
  deleteMe,
];
