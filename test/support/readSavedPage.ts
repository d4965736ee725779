import {screen} from '@testing-library/react-native';
import type {FakeDevice} from '../fakes/createFakeDevice';

/** Reads the open web view's file and its images. It throws if one is not on the device. */
export async function readSavedPage({fileSystem}: FakeDevice) {
  const {fileUri} = (await screen.findByTestId('web-view')).props.source;
  const html = fileSystem.readFile(fileUri).toString();
  const images = [...html.matchAll(/<img[^>]* src="([^"]+)"/g)].map(
    ([, source]) => fileSystem.readFile(fileUri.replace(/[^/]*$/, source)),
  );
  return {html, images};
}
