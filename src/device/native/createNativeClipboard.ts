import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../Clipboard';

export function createNativeClipboard(): Clipboard {
  return {copyText: text => NativeClipboard.setString(text)};
}
