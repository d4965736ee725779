import {settings, tokens, user} from '../fixtures/account';
import type {OperationHandlers} from '../OperationHandlers';

export const accountHandlers: OperationHandlers = {
  getHealth: () => ({status: 'ok'}),
  getSettings: () => settings,
  requestOtp: () => ({resendDelaySeconds: 30}),
  verifyOtp: () => ({...tokens, user}),
  refreshTokens: () => tokens,
  logOut: () => {},
  getMe: () => user,
  updateMe: ({body}) => ({...user, ...body}),
  deleteMe: () => {},
  createFeedback: () => {},
  createReport: () => {},
};
