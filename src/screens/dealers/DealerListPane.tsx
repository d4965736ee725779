import {useTranslation} from 'react-i18next';
import {
  MessageState,
  type MessageStateProps,
} from '../../components/MessageState';
import {PagedList} from '../../components/PagedList';
import {SkeletonRows} from '../../components/SkeletonRows';
import type {MapPin} from '../../domain/map/clusterPins';
import {DealerCard} from './DealerCard';
import {toMapPin} from './dealerGeometry';
import type {DealerList} from './useDealerList';
import type {SearchArea} from './useSearchArea';

interface DealerListPaneProps {
  area: SearchArea;
  dealers: DealerList;
  emptyState: MessageStateProps;
  selectedId?: string;
  onSelect: (pin: MapPin) => void;
}

export function DealerListPane({
  area,
  dealers,
  emptyState,
  selectedId,
  onSelect,
}: DealerListPaneProps) {
  const {t} = useTranslation();

  if (!area.city && !area.userLocation && !area.isLocating) {
    return (
      <MessageState
        icon="location-city"
        title={t('dealers.noAreaTitle')}
        message={t('dealers.noAreaMessage')}
        action={{label: t('dealers.chooseCity'), onPress: area.openCityPicker}}
      />
    );
  }
  return (
    <PagedList
      key={dealers.key}
      list={dealers}
      renderItem={({item}) => (
        <DealerCard
          dealer={item}
          userLocation={area.userLocation}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(toMapPin(item))}
        />
      )}
      skeleton={<SkeletonRows photoPosition="none" />}
      errorTitle={t('dealers.errorTitle')}
      emptyState={emptyState}
    />
  );
}
