import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WebViewProps} from '../../src/device/WebViewProps';

export function BrowserWebView({ref, style, ...props}: WebViewProps) {
  const {source, accessibilityLabel, isJavaScriptEnabled} = props;
  const frameRef = useRef<HTMLIFrameElement>(null);
  const latestProps = useRef(props);
  latestProps.current = props;

  useImperativeHandle(ref, () => ({
    postMessage: data => frameRef.current?.contentWindow?.postMessage(data),
  }));

  // The frame's initial window is reused for its first same-origin page, so a
  // bridge installed on mount exists before that page's scripts run.
  function attachFrame(frame: HTMLIFrameElement | null) {
    frameRef.current = frame;
    if (frame?.contentWindow) {
      Object.assign(frame.contentWindow, {
        ReactNativeWebView: {
          postMessage: (data: string) => latestProps.current.onMessage?.(data),
        },
      });
    }
  }

  function handleLoad() {
    const page = frameRef.current?.contentDocument;
    if (!page) {
      props.onError?.();
      return;
    }
    page.addEventListener('click', event => {
      const link = (event.target as Element).closest('a');
      if (link) {
        event.preventDefault();
        latestProps.current.onLinkPress?.(link.href);
      }
    });
    props.onLoad?.();
  }

  const sourceProps =
    'fileUri' in source
      ? {src: source.fileUri}
      : {srcDoc: addBaseUrl(source.html, source.baseUrl)};

  return (
    <View style={[styles.container, style]}>
      <iframe
        key={sourceProps.src ?? sourceProps.srcDoc}
        ref={attachFrame}
        title={accessibilityLabel}
        sandbox={isJavaScriptEnabled ? undefined : 'allow-same-origin'}
        onLoad={handleLoad}
        style={FRAME_STYLE}
        {...sourceProps}
      />
    </View>
  );
}

function addBaseUrl(html: string, baseUrl: string): string {
  return html.replace(
    /^(\s*<!doctype[^>]*>)?/i,
    doctype => `${doctype}<base href="${baseUrl}">`,
  );
}

const FRAME_STYLE = {flex: 1, width: '100%', border: 0};

const styles = StyleSheet.create({container: {flex: 1}});
