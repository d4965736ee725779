import {useTranslation} from 'react-i18next';
import {TileRow} from '../../components/TileRow';
import {VehicleTile} from '../../components/VehicleTile';
import {useOpenVehicle} from '../../features/shortlist/useOpenVehicle';
import {useFormat} from '../../hooks/useFormat';
import {useAppSelector} from '../../store/storeHooks';
import {HomeSection} from './HomeSection';

export function RecentlyViewedSection() {
  const {t} = useTranslation();
  const {formatShortRupees} = useFormat();
  const openVehicle = useOpenVehicle();
  const vehicles = useAppSelector(state => state.shortlist.recentlyViewed);

  if (vehicles.length === 0) {
    return null;
  }
  return (
    <HomeSection title={t('home.recentlyViewed')}>
      <TileRow
        items={vehicles}
        renderTile={vehicle => (
          <VehicleTile
            photoPath={vehicle.coverUrl}
            overline={t(`shortlist.kinds.${vehicle.kind}`)}
            title={vehicle.title}
            price={
              vehicle.price === null
                ? t('model.priceUnannounced')
                : formatShortRupees(vehicle.price)
            }
            onPress={() => openVehicle(vehicle)}
          />
        )}
      />
    </HomeSection>
  );
}
