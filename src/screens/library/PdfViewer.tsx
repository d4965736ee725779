import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MessageState} from '../../components/MessageState';
import {Spinner} from '../../components/Spinner';
import type {WebViewHandle} from '../../device/WebViewProps';
import {useServices} from '../../hooks/useServices';

const VIEWER_PAGE_PATH = 'pdf-viewer/index.html';

interface PdfViewerProps {
  path: string;
  title: string;
}

/** Shows a local PDF through the bundled pdf.js page; Android's web view has no viewer. */
export function PdfViewer({path, title}: PdfViewerProps) {
  const {t} = useTranslation();
  const {WebView, bundledAssets, fileSystem} = useServices().device;
  const webViewRef = useRef<WebViewHandle>(null);
  const [status, setStatus] = useState<'loading' | 'rendered' | 'failed'>(
    'loading',
  );

  async function sendDocument(): Promise<void> {
    try {
      const base64 = await fileSystem.readBase64(path);
      webViewRef.current?.postMessage(base64);
    } catch {
      setStatus('failed');
    }
  }

  if (status === 'failed') {
    return (
      <MessageState
        icon="error-outline"
        title={t('library.brochure.unreadable.title')}
        message={t('library.brochure.unreadable.message')}
        action={{label: t('common.retry'), onPress: () => setStatus('loading')}}
      />
    );
  }
  return (
    <View style={styles.viewer}>
      <WebView
        ref={webViewRef}
        source={{fileUri: bundledAssets.getAssetUri(VIEWER_PAGE_PATH)}}
        accessibilityLabel={title}
        isJavaScriptEnabled
        onLoad={sendDocument}
        onMessage={data => setStatus(data === 'rendered' ? data : 'failed')}
        onError={() => setStatus('failed')}
        style={styles.viewer}
      />
      {status === 'loading' && (
        <Spinner
          size="large"

          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({viewer: {flex: 1}});
