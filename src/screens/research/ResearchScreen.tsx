import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabHeader} from '../../components/TabHeader';
import {UsedListingBrowser} from '../../features/listings/UsedListingBrowser';
import type {
  ResearchSegment,
  TabScreenProps,
} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';
import {NewModelBrowser} from './NewModelBrowser';

const SEGMENTS: ResearchSegment[] = [
  'newCars',
  'usedCars',
  'newBikes',
  'usedBikes',
];

export function ResearchScreen({
  route,
  navigation,
}: TabScreenProps<'Research'>) {
  const {t} = useTranslation();
  const rootNavigation = useNavigation();
  const segment =
    SEGMENTS.find(name => name === route.params?.segment) ?? 'newCars';
  const vehicleType =
    segment === 'newCars' || segment === 'usedCars' ? 'car' : 'bike';

  const header = (
    <>
      <TabHeader
        title={t('navigation.tabs.Research')}
        trailing={
          <IconButton
            icon="search"
            variant="raised"
            label={t('common.search')}
            onPress={() => rootNavigation.navigate('Search')}
          />
        }
      />
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`research.segments.${value}`),
        }))}
        value={segment}
        onChange={value => navigation.replaceParams({segment: value})}
        style={styles.segments}
      />
    </>
  );

  return (
    <Screen excludedEdges={['bottom']}>
      {segment === 'usedCars' || segment === 'usedBikes' ? (
        <UsedListingBrowser
          key={segment}
          header={header}
          vehicleType={vehicleType}
        />
      ) : (
        <NewModelBrowser
          key={segment}
          header={header}
          vehicleType={vehicleType}
          preset={route.params}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {marginHorizontal: spacing.gutter, marginBottom: spacing.xs},
});
