import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {fieldStyles} from '../../components/fieldStyles';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme/metrics';

/** Looks like the search field, and opens the Search screen. */
export function SearchLink() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Search')}
      style={[fieldStyles.box, styles.link]}>
      <Icon name="search" size={22} color="accent" />
      <AppText
        variant="input"
        weight="regular"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}>
        {t('home.searchPlaceholder')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
  },
  text: {flex: 1},
});
