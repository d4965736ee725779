import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ShortcutButton} from '../../components/ShortcutButton';
import {sizes, spacing} from '../../theme/metrics';

export function HomeShortcuts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ShortcutButton
        icon="compare-arrows"
        label={t('home.shortcuts.compare')}
        onPress={() => navigation.navigate('Compare')}
      />
      <ShortcutButton
        icon="calculate"
        label={t('home.shortcuts.emi')}
        onPress={() => navigation.navigate('Emi')}
      />
      <ShortcutButton
        icon="favorite-border"
        label={t('home.shortcuts.shortlist')}
        onPress={() => navigation.navigate('Shortlist')}
      />
      <ShortcutButton
        icon="storefront"
        label={t('home.shortcuts.dealers')}
        onPress={() => navigation.navigate('Dealers')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.md,
  },
});
