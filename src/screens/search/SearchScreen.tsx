import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {discoveryApi} from '../../api/discoveryApi';
import {IconButton} from '../../components/IconButton';
import {KeyboardInsetView} from '../../components/KeyboardInsetView';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {TwoPane} from '../../components/TwoPane';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {usePaneSelection} from '../../hooks/usePaneSelection';
import {useSearchResults} from '../../hooks/useSearchResults';
import type {ScreenProps} from '../../navigation/routeTypes';
import {searchRecorded} from '../../store/preferencesSlice';
import {useAppDispatch} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';
import {RecentSearches} from './RecentSearches';
import {ResultDetail} from './ResultDetail';
import {ResultGroups} from './ResultGroups';
import {listResultKeys} from './resultKeys';
import {SearchStatus} from './SearchStatus';

/** The server's limit. */
const MAX_SEARCH_LENGTH = 100;
const NO_RESULTS = {models: [], listings: [], articles: []};

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactList();
  const [typedText, setTypedText] = useState('');
  const search = useSearchResults(typedText);
  const {searchText} = search;
  const home = useCachedQuery(discoveryApi.endpoints.getHome, undefined);
  const shownResults = searchText
    ? (search.data ?? NO_RESULTS)
    : {...NO_RESULTS, models: home.data?.trendingModels ?? []};
  const resultKeys = listResultKeys(shownResults);
  const {selectedId, openItem} = usePaneSelection(resultKeys, openRoute);
  const selectedKey = resultKeys.find(key => key.id === selectedId);

  function openRoute(id: string): void {
    switch (resultKeys.find(key => key.id === id)?.type) {
      case 'model':
        return navigation.navigate('ModelDetail', {modelId: id});
      case 'listing':
        return navigation.navigate('ListingDetail', {listingId: id});
      case 'article':
        return navigation.navigate('Article', {articleId: id});
    }
  }

  function recordSearch(): void {
    if (searchText) {
      dispatch(searchRecorded(typedText.trim()));
    }
  }

  function openResult(id: string): void {
    recordSearch();
    Keyboard.dismiss();
    openItem(id);
  }

  const list = (
    <KeyboardInsetView>
      <View style={styles.header}>
        <IconButton
          icon="arrow-back"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <SearchField
          autoFocus
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={recordSearch}
          maxLength={MAX_SEARCH_LENGTH}
          placeholder={t(isCompact ? 'common.search' : 'search.placeholder')}
          style={styles.field}
        />
      </View>
      <QueryOfflineBanner query={searchText ? search : home} />
      {searchText && resultKeys.length === 0 ? (
        <SearchStatus search={search} searchText={searchText} />
      ) : (
        <ResultGroups
          key={searchText}
          header={!searchText && <RecentSearches onSelect={setTypedText} />}
          results={shownResults}
          modelsTitle={t(
            searchText ? 'search.groups.models' : 'search.trending',
          )}
          selectedId={selectedId}
          onOpen={openResult}
        />
      )}
    </KeyboardInsetView>
  );

  return (
    <Screen>
      <TwoPane
        list={list}
        detail={
          selectedKey && <ResultDetail key={selectedId} {...selectedKey} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.gutter,
  },
  field: {flex: 1},
});
