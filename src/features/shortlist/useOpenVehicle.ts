import {useNavigation} from '@react-navigation/native';
import type {VehicleSnapshot} from '../../domain/vehicleSnapshot';

export function useOpenVehicle(): (vehicle: VehicleSnapshot) => void {
  const navigation = useNavigation();
  return ({kind, id}) =>
    kind === 'model'
      ? navigation.navigate('ModelDetail', {modelId: id})
      : navigation.navigate('ListingDetail', {listingId: id});
}
