import type {Clipboard} from '../../src/device/Clipboard';

export function createBrowserClipboard(): Clipboard {
  return {
    copyText: text => {
      navigator.clipboard.writeText(text).catch(console.warn);
    },
  };
}
