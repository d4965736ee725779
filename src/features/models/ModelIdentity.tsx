import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {MediaPhoto} from '../../components/MediaPhoto';
import {radii} from '../../theme/metrics';

interface ModelIdentityProps {
  model: Schemas['ModelDetail'];
}

/** The photo, brand and name of the model that a form is about. */
export function ModelIdentity({model}: ModelIdentityProps) {
  return (
    <View style={styles.row}>
      <MediaPhoto
        path={model.coverUrl}
        borderRadius={radii.thumbnail}
        style={styles.photo}
      />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {model.brandName}
        </AppText>
        <AppText variant="cardTitle">{model.name}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  photo: {width: 88},
  text: {flex: 1},
});
