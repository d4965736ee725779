import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {SectionHeader} from '../../components/SectionHeader';
import {recentSearchesCleared} from '../../store/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../store/storeHooks';

/** Show that a brand, a model with its year, and a body type all work. */
const EXAMPLE_SEARCHES = ['Royal Enfield', 'Swift 2019', 'SUV', 'Scooter'];

interface RecentSearchesProps {
  onSelect: (text: string) => void;
}

/** Shows examples until the user has searched. */
export function RecentSearches({onSelect}: RecentSearchesProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const searches = useAppSelector(state => state.preferences.recentSearches);
  const hasHistory = searches.length > 0;
  const clearAction = {
    label: t('search.clearRecent'),
    onPress: () => dispatch(recentSearchesCleared()),
  };

  return (
    <View>
      <SectionHeader
        title={t(hasHistory ? 'search.recent' : 'search.examples')}
        action={hasHistory ? clearAction : undefined}
      />
      <View style={styles.chips}>
        {(hasHistory ? searches : EXAMPLE_SEARCHES).map(text => (
          <Chip
            key={text}
            label={text}
            icon={hasHistory ? 'history' : 'search'}
            onPress={() => onSelect(text)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
