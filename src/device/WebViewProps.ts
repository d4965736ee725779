import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type WebViewSource =
  | {html: string; baseUrl: string}
  /** The page may load files from its own directory. */
  | {fileUri: string};

export interface WebViewHandle {
  /** Dispatches a `message` event on the page's `window`, on every platform. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  source: WebViewSource;
  accessibilityLabel: string;
  /** Defaults to false. */
  isJavaScriptEnabled?: boolean;
  /** Receives each link that the user taps; the view itself never navigates. */
  onLinkPress?: (url: string) => void;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (data: string) => void;
  onLoad?: () => void;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}
