import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {UsedListingBrowser} from '../../features/listings/UsedListingBrowser';
import type {ScreenProps} from '../../navigation/routeTypes';

/** The used listings of one model. */
export function UsedListingsScreen({
  route,
  navigation,
}: ScreenProps<'UsedListings'>) {
  const {t} = useTranslation();
  const {brandId, modelId} = route.params;
  // A link can carry any text.
  const isBike = route.params.vehicleType === 'bike';
  return (
    <Screen>
      <UsedListingBrowser
        key={modelId}
        header={
          <ScreenHeader
            title={t(`research.segments.${isBike ? 'usedBikes' : 'usedCars'}`)}
            onBack={navigation.goBack}
          />
        }
        vehicleType={isBike ? 'bike' : 'car'}
        initialFilters={{brandId, modelId}}
      />
    </Screen>
  );
}
