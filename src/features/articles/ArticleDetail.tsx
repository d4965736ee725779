import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {useServices} from '../../hooks/useServices';
import {ArticleSkeleton} from './ArticleSkeleton';
import {ArticleWebView} from './ArticleWebView';
import {SaveArticleButton} from './SaveArticleButton';
import {useArticlePage} from './useArticlePage';

interface ArticleDetailProps {
  articleId: string;
  /** Omit it in a detail pane. */
  onBack?: () => void;
}

export function ArticleDetail({articleId, onBack}: ArticleDetailProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shareSheet} = useServices().device;
  const query = useArticlePage(articleId);
  const page = query.data;

  function shareLink(url: string, message: string): Promise<void> {
    return shareSheet
      .shareLink({url, message})
      .catch(() => showToast('error', t('news.shareFailed')));
  }

  return (
    <>
      <ScreenHeader
        title={t('news.articleTitle')}
        onBack={onBack}
        trailing={
          page && (
            <>
              <SaveArticleButton articleId={articleId} />
              <IconButton
                icon="share"
                label={t('news.share')}
                onPress={() => shareLink(page.shareUrl, page.title)}
              />
            </>
          )
        }
      />
      {onBack && <QueryOfflineBanner query={query} />}
      <QueryContent
        query={query}
        skeleton={<ArticleSkeleton />}
        errorTitle={t('news.articleErrorTitle')}
        notFoundState={{
          icon: 'article',
          title: t('news.notFound.title'),
          message: t('news.notFound.message'),
          action: {
            label: t('news.browse'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'News'}, {pop: true}),
          },
        }}>
        {({source, title}) => <ArticleWebView source={source} title={title} />}
      </QueryContent>
    </>
  );
}
