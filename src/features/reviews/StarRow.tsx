import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {STAR_VALUES} from './starValues';

interface StarRowProps {
  stars: number;
}

export function StarRow({stars}: StarRowProps) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      aria-label={t('reviews.stars', {count: stars})}
      style={styles.row}>
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          name={value <= stars ? 'star' : 'star-border'}
          size={16}
          color="accent"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
});
