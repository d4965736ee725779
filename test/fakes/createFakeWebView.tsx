import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {WebViewProps} from '../../src/device/WebViewProps';

/**
 * Renders a View with the test ID `web-view` and every prop. Drive it with
 * `fireEvent(view, 'load' | 'error' | 'message' | 'linkPress', argument)`.
 */
export function createFakeWebView() {
  const postedMessages: string[] = [];

  function FakeWebView({ref, ...props}: WebViewProps) {
    useImperativeHandle(ref, () => ({
      postMessage: data => {
        postedMessages.push(data);
      },
    }));
    return <View testID="web-view" {...props} />;
  }

  return Object.assign(FakeWebView, {postedMessages});
}
