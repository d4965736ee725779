import {Screen} from '../../components/Screen';
import {ArticleDetail} from '../../features/articles/ArticleDetail';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ArticleScreen({route, navigation}: ScreenProps<'Article'>) {
  const {articleId} = route.params;
  return (
    <Screen>
      <ArticleDetail
        key={articleId}
        articleId={articleId}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
