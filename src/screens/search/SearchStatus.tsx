import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MessageState} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {SkeletonRows} from '../../components/SkeletonRows';
import type {QueryState} from '../../hooks/QueryState';

interface SearchStatusProps {
  search: QueryState<unknown>;
  searchText: string;
}

/**
 * The loading, error and empty states of a search. They scroll, because the
 * keyboard leaves little room on a small phone.
 */
export function SearchStatus({search, searchText}: SearchStatusProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <QueryContent
        query={search}
        skeleton={<SkeletonRows />}
        errorTitle={t('search.errorTitle')}>
        {() => (
          <MessageState
            icon="search-off"
            title={t('search.noResults.title')}
            message={t('search.noResults.message')}
            action={{
              label: t('feedback.title'),
              onPress: () =>
                navigation.navigate('Feedback', {
                  text: t('search.noResults.feedbackText', {text: searchText}),
                }),
            }}
          />
        )}
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
