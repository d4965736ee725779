import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {MediaPhoto} from '../../components/MediaPhoto';
import {Touchable} from '../../components/Touchable';
import {StarRow} from '../../features/reviews/StarRow';
import {radii, spacing} from '../../theme/metrics';

interface ReviewedModelRowProps {
  review: Schemas['OwnReview'];
}

export function ReviewedModelRow({review}: ReviewedModelRowProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ModelDetail', {modelId: review.modelId})
      }
      style={styles.row}>
      <MediaPhoto
        path={review.coverUrl}
        borderRadius={radii.thumbnail}
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText weight="semiBold">{`${review.brandName} ${review.modelName}`}</AppText>
        <StarRow stars={review.stars} />
      </View>
      <Icon name="chevron-right" color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: 88},
  text: {flex: 1, gap: 2},
});
