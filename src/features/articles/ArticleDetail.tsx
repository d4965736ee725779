import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useShareLink} from '../../hooks/useShareLink';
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
  const shareLink = useShareLink();
  const query = useArticlePage(articleId);
  const page = query.data;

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
                onPress={() =>
                  shareLink({url: page.shareUrl, message: page.title})
                }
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
        {({source, title}) =>
          source && <ArticleWebView source={source} title={title} />
        }
      </QueryContent>
    </>
  );
}
