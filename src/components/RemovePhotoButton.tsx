import {StyleSheet} from 'react-native';
import {sizes} from '../theme/metrics';
import {IconCircle} from './IconCircle';
import {Touchable} from './Touchable';

interface RemovePhotoButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** A small cross with a full-size touch target, in its parent's top right corner. */
export function RemovePhotoButton({label, onPress}: RemovePhotoButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <IconCircle
        icon="close"
        diameter={24}
        color="textPrimary"
        backgroundColor="overlay"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
});
