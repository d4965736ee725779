import {useTranslation} from 'react-i18next';
import {MessageState} from '../../components/MessageState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SkeletonRows} from '../../components/SkeletonRows';
import {TwoPane} from '../../components/TwoPane';
import {ArticleDetail} from '../../features/articles/ArticleDetail';
import {useIsRestored} from '../../hooks/useIsRestored';
import {usePaneSelection} from '../../hooks/usePaneSelection';
import type {ScreenProps} from '../../navigation/routeTypes';
import {useAppSelector} from '../../store/storeHooks';
import {BrochureDetail} from './BrochureDetail';
import {LibraryList} from './LibraryList';

export function OfflineLibraryScreen({
  navigation,
}: ScreenProps<'OfflineLibrary'>) {
  const {t} = useTranslation();
  const isRestored = useIsRestored('library');
  const entries = useAppSelector(state => state.library.entries);
  const {selectedId, openItem} = usePaneSelection(entries, openRoute);

  function isBrochure(id: string): boolean {
    return entries.some(entry => entry.id === id && entry.type === 'brochure');
  }

  function openRoute(id: string): void {
    if (isBrochure(id)) {
      navigation.navigate('Brochure', {modelId: id});
    } else {
      navigation.navigate('Article', {articleId: id});
    }
  }

  const header = (
    <ScreenHeader title={t('library.title')} onBack={navigation.goBack} />
  );

  if (isRestored && entries.length === 0) {
    return (
      <Screen>
        {header}
        <MessageState
          icon="download-for-offline"
          title={t('library.empty.title')}
          message={t('library.empty.message')}
          action={{
            label: t('news.browse'),
            onPress: () => navigation.popTo('Tabs', {screen: 'News'}),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TwoPane
        list={
          <>
            {header}
            {isRestored ? (
              <LibraryList
                entries={entries}
                selectedId={selectedId}
                onOpen={openItem}
              />
            ) : (
              <SkeletonRows />
            )}
          </>
        }
        detail={
          selectedId &&
          (isBrochure(selectedId) ? (
            <BrochureDetail key={selectedId} modelId={selectedId} />
          ) : (
            <ArticleDetail key={selectedId} articleId={selectedId} />
          ))
        }
      />
    </Screen>
  );
}
