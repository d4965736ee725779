import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Card} from './Card';
import {MediaPhoto} from './MediaPhoto';

interface VehicleTileProps {
  photoPath: string | null | undefined;
  overline: string;
  title: string;
  price: string;
  footnote?: string;
  onPress: () => void;
}

/** A vehicle as an item of a `TileRow`. */
export function VehicleTile({
  photoPath,
  overline,
  title,
  price,
  footnote,
  onPress,
}: VehicleTileProps) {
  return (
    <Card onPress={onPress} padding={0} style={styles.tile}>
      <MediaPhoto path={photoPath} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {overline}
        </AppText>
        <AppText weight="semiBold" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" weight="semiBold" color="accent">
          {price}
        </AppText>
        {footnote ? (
          <AppText variant="caption" color="textSecondary">
            {footnote}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {width: 160, overflow: 'hidden'},
  text: {padding: spacing.sm, paddingHorizontal: 12},
});
