import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconCircle} from '../../components/IconCircle';
import {SectionHeader} from '../../components/SectionHeader';
import {TileRow} from '../../components/TileRow';
import {spacing} from '../../theme/metrics';
import {ModelTile} from './ModelTile';

interface RelatedVehiclesProps {
  model: Schemas['ModelDetail'];
}

export function RelatedVehicles({model}: RelatedVehiclesProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id: modelId, brandId, vehicleType, similarModels} = model;

  /** Pushes, so that Back returns to the model that the user came from. */
  function openModel(similarModelId: string): void {
    navigation.dispatch(
      StackActions.push('ModelDetail', {modelId: similarModelId}),
    );
  }

  return (
    <View style={styles.container}>
      {model.status !== 'upcoming' && (
        <Card
          onPress={() =>
            navigation.navigate('UsedListings', {vehicleType, brandId, modelId})
          }
          style={styles.usedCard}>
          <IconCircle icon="sell" />
          <View style={styles.text}>
            <AppText weight="semiBold">
              {t('model.usedListings', {name: model.name})}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('model.usedListingsHint')}
            </AppText>
          </View>
          <Icon name="chevron-right" color="accent" />
        </Card>
      )}
      {similarModels.length > 0 && (
        <View>
          <SectionHeader
            title={t('model.similarModels')}
            style={styles.header}
          />
          <TileRow
            items={similarModels}
            renderTile={similarModel => (
              <ModelTile model={similarModel} onPress={openModel} />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md, paddingTop: spacing.gutter},
  usedCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
  },
  text: {flex: 1},
  header: {paddingHorizontal: spacing.gutter},
});
