import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MessageState} from '../../components/MessageState';
import {showToast} from '../../components/showToast';
import type {WebViewSource} from '../../device/WebViewProps';
import {useServices} from '../../hooks/useServices';
import {MODEL_LINK_PREFIX} from './renderArticlePage';

const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/;

interface ArticleWebViewProps {
  source: WebViewSource;
  title: string;
}

export function ArticleWebView({source, title}: ArticleWebViewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {WebView, appLinks} = useServices().device;
  const [hasFailed, setHasFailed] = useState(false);

  async function openLink(url: string): Promise<void> {
    if (url.startsWith(MODEL_LINK_PREFIX)) {
      const modelId = url.slice(MODEL_LINK_PREFIX.length);
      navigation.navigate('ModelDetail', {modelId});
      return;
    }
    const isOpened =
      EXTERNAL_LINK_PATTERN.test(url) && (await appLinks.openUrl(url));
    if (!isOpened) {
      showToast('error', t('news.linkFailed'));
    }
  }

  return hasFailed ? (
    <MessageState
      icon="error-outline"
      title={t('news.articleErrorTitle')}
      message={t('news.displayFailed')}
      action={{label: t('common.retry'), onPress: () => setHasFailed(false)}}
    />
  ) : (
    <WebView
      source={source}
      accessibilityLabel={title}
      onLinkPress={openLink}
      onError={() => setHasFailed(true)}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({webView: {flex: 1}});
