import {useImperativeHandle, useRef} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {WebView, type WebViewNavigation} from 'react-native-webview';
import type {WebViewProps} from '../WebViewProps';

/** The library opens any other origin by itself, without calling `onLinkPress`. */
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  ref,
  source,
  accessibilityLabel,
  isJavaScriptEnabled = false,
  onLinkPress,
  onMessage,
  onLoad,
  onError,
  style,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);

  // The library's `postMessage` targets `document` on Android and `window` on iOS.
  useImperativeHandle(ref, () => ({
    postMessage: data =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({data})})); true;`,
      ),
  }));

  // Android reports only navigations away from `source`, all as type 'other'.
  // iOS also reports the load of `source` itself.
  function shouldStartLoad({url, navigationType}: WebViewNavigation): boolean {
    if (Platform.OS === 'android' || navigationType === 'click') {
      onLinkPress?.(url);
      return false;
    }
    return 'fileUri' in source
      ? url.startsWith('file://')
      : url === 'about:blank' || url.startsWith(source.baseUrl);
  }

  const sourceProps =
    'fileUri' in source
      ? {
          source: {uri: source.fileUri},
          allowFileAccess: true,
          allowingReadAccessToURL: source.fileUri.replace(/[^/]*$/, ''),
        }
      : {source};

  return (
    <WebView
      ref={webViewRef}
      {...sourceProps}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      javaScriptEnabled={isJavaScriptEnabled}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      decelerationRate={Platform.OS === 'ios' ? 'normal' : undefined}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onMessage={event => onMessage?.(event.nativeEvent.data)}
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
      onRenderProcessGone={() => onError?.()}
      onContentProcessDidTerminate={() => onError?.()}
      renderError={() => <View />}
      containerStyle={style}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});
