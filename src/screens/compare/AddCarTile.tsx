import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/IconCircle';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme/metrics';
import {compareStyles} from './compareStyles';

interface AddCarTileProps {
  part: 'photo' | 'caption';
  onPress: () => void;
}

/** One half of an empty column's card. Screen readers get only the caption. */
export function AddCarTile({part, onPress}: AddCarTileProps) {
  const {t} = useTranslation();
  return part === 'photo' ? (
    <Touchable
      aria-hidden
      onPress={onPress}
      style={[compareStyles.cardTop, styles.photo]}>
      <IconCircle icon="add" />
    </Touchable>
  ) : (
    <Touchable
      onPress={onPress}
      style={[compareStyles.cardBottom, styles.caption]}>
      <AppText weight="semiBold" color="accent" style={styles.label}>
        {t('compare.addCar')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
  },
  caption: {paddingLeft: spacing.xs},
  label: {textAlign: 'center'},
});
