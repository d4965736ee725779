import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {MessageState} from '../../components/MessageState';

/** Scrolls, because the keyboard leaves little room on a small phone. */
export function NoResults({searchText}: {searchText: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
