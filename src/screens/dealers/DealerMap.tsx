import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MessageStateProps} from '../../components/MessageState';
import {OptionSheet} from '../../components/OptionSheet';
import type {MapPin} from '../../domain/map/clusterPins';
import type {MapInsets} from '../../features/map/MapView';
import {MapViewContext} from '../../features/map/MapViewContext';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useIsTwoPane} from '../../hooks/useIsTwoPane';
import {spacing} from '../../theme/metrics';
import {MapNotice, type MapNoticeProps} from './MapNotice';
import type {DealerList, DealerSelection} from './useDealerList';
import {useDealerPins} from './useDealerPins';
import {useFocusLocations} from './useFocusLocations';
import type {SearchArea} from './useSearchArea';

interface DealerMapProps {
  area: SearchArea;
  selection: DealerSelection;
  dealers: DealerList;
  emptyState: MessageStateProps;
  selectedPin?: MapPin;
  insets: MapInsets;
  onSelect: (pin: MapPin) => void;
}

export function DealerMap({
  area,
  selection,
  dealers,
  emptyState,
  selectedPin,
  insets,
  onSelect,
}: DealerMapProps) {
  const {t} = useTranslation();
  const MapView = useContext(MapViewContext);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const isTwoPane = useIsTwoPane();
  const focusLocations = useFocusLocations(area, dealers.data);
  const {
    pins,
    query: pinsQuery,
    loadArea,
  } = useDealerPins(selection, dealers.data);
  const [clusteredPins, setClusteredPins] = useState<MapPin[]>([]);

  function createErrorNotice(error: unknown): MapNoticeProps {
    return {
      title: t('dealers.errorTitle'),
      message: getErrorMessage(error),
      action: {
        label: t('common.retry'),
        onPress: () => Promise.all([dealers.refetch(), pinsQuery.refetch()]),
      },
    };
  }

  function getListNotice(): MapNoticeProps | undefined {
    if (dealers.data) {
      return dealers.data.length === 0 ? emptyState : undefined;
    }
    if (dealers.error) {
      return createErrorNotice(dealers.error);
    }
    if (dealers.isFetching) {
      return {title: t('dealers.loading'), isLoading: true};
    }
    return area.isLocating
      ? {title: t('dealers.locating'), isLoading: true}
      : undefined;
  }

  const isListFailed = !dealers.data && dealers.error !== undefined;
  // A tablet's list pane shows the list's states, and the banner explains being offline.
  const notice =
    (isTwoPane ? undefined : getListNotice()) ??
    (pinsQuery.error && !isOffline && !isListFailed
      ? createErrorNotice(pinsQuery.error)
      : undefined);

  return (
    <>
      <MapView
        focusLocations={focusLocations}
        pins={pins}
        selectedPin={selectedPin}
        userLocation={area.userLocation}
        insets={insets}
        onPinPress={onSelect}
        onClusterPress={setClusteredPins}
        onAreaChange={loadArea}
        onLocatePress={area.locateUser}
      />
      {notice && (
        <View style={[styles.notice, {top: insets.top + spacing.xs}]}>
          <MapNotice {...notice} />
        </View>
      )}
      <OptionSheet
        isOpen={clusteredPins.length > 0}
        onClose={() => setClusteredPins([])}
        title={t('dealers.clusterTitle')}
        options={clusteredPins.map(({id, name}) => ({
          value: id,
          label: name,
          description: dealers.data
            ?.find(dealer => dealer.id === id)
            ?.brandNames.join(', '),
        }))}
        onChange={id =>
          clusteredPins.filter(pin => pin.id === id).forEach(onSelect)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
