import {Screen} from '../../components/Screen';
import {ListingDetail} from '../../features/listings/detail/ListingDetail';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ListingDetailScreen({
  route,
  navigation,
}: ScreenProps<'ListingDetail'>) {
  const {listingId} = route.params;
  return (
    <Screen excludedEdges={['top']}>
      <ListingDetail
        key={listingId}
        listingId={listingId}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
