import {render, screen} from '@testing-library/react-native';
import type {ComponentType, PropsWithChildren} from 'react';
import {App} from '../../src/App';
import {createFakeDevice, type FakeDevice} from '../fakes/createFakeDevice';
import {setAppState} from './setAppState';

interface RenderOptions {
  /** From `startFakeApi`, or the real server's `{url}`. */
  api: {url: string};
  /** A path of the route table, such as `m/<id>`. Defaults to Home. */
  path?: string;
  device?: FakeDevice;
  /** Supplies a context to the app, such as the fake map's. */
  wrapper?: ComponentType<PropsWithChildren>;
}

/** Renders the whole app, opened at `path`, and waits until it has painted. */
export async function renderApp({
  api,
  path = '',
  device = createFakeDevice(),
  wrapper,
}: RenderOptions) {
  const appLinks = {
    ...device.appLinks,
    getInitialUrl: async () => `pahiya://${path}`,
  };
  render(<App device={{...device, appLinks}} apiBaseUrl={api.url} />, {
    wrapper,
  });
  await screen.findAllByRole('button');
  return {device};
}

/** Sends the app to the background, which writes its state, and unmounts it. */
export async function closeApp() {
  await setAppState('background');
  screen.unmount();
}
