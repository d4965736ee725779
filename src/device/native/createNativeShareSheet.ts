import Share from 'react-native-share';
import type {ShareSheet} from '../ShareSheet';
import {createFileUri} from './createFileUri';

export function createNativeShareSheet(): ShareSheet {
  return {
    shareFile: async ({path, mimeType, message}) => {
      await Share.open({
        url: createFileUri(path),
        type: mimeType,
        message,
        failOnCancel: false,
      });
    },
    shareLink: async ({url, message}) => {
      await Share.open({url, message, failOnCancel: false});
    },
  };
}
