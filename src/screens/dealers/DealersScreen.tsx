import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PhotoScrim} from '../../components/PhotoScrim';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {Screen} from '../../components/Screen';
import {TwoPane} from '../../components/TwoPane';
import {CityPickerSheet} from '../../features/cities/CityPickerSheet';
import {useIsTwoPane} from '../../hooks/useIsTwoPane';
import type {ScreenProps} from '../../navigation/routeTypes';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {DealerFilterChips} from './DealerFilterChips';
import {DealerListPane} from './DealerListPane';
import {DealerMap} from './DealerMap';
import {DealerSheet} from './DealerSheet';
import {DealerToolbar} from './DealerToolbar';
import {useDealerList, type DealerSelection} from './useDealerList';
import {useEmptyState} from './useEmptyState';
import {useSearchArea} from './useSearchArea';
import {useSelectedPin} from './useSelectedPin';

/** Lets the map frame its dealers above a sheet that has not been measured yet. */
const ESTIMATED_SHEET_HEIGHT = 330;

export function DealersScreen({route: {params}}: ScreenProps<'Dealers'>) {
  const {t} = useTranslation();
  const isTwoPane = useIsTwoPane();
  const insets = useSafeAreaInsets();
  const area = useSearchArea();
  const [selection, setSelection] = useState<DealerSelection>({
    vehicleType: params?.vehicleType === 'bike' ? 'bike' : 'car',
    brandId: params?.brandId,
  });
  const dealers = useDealerList(area, selection);
  const emptyState = useEmptyState(
    area,
    dealers.nearestCityId,
    selection.brandId
      ? () => setSelection({vehicleType: selection.vehicleType})
      : undefined,
  );
  const [isListShown, setIsListShown] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const {selectedPin, selectPin} = useSelectedPin(dealers);

  const header = (
    <View
      onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>
      <DealerToolbar
        area={area}
        isListShown={isListShown}
        onToggleList={
          isTwoPane ? undefined : () => setIsListShown(!isListShown)
        }
      />
      <DealerFilterChips selection={selection} onChange={setSelection} />
      <QueryOfflineBanner query={dealers} />
    </View>
  );
  const list = (
    <DealerListPane
      area={area}
      dealers={dealers}
      emptyState={emptyState}
      selectedId={selectedPin?.id}
      onSelect={selectPin}
    />
  );
  const map = (
    <DealerMap
      area={area}
      selection={selection}
      dealers={dealers}
      emptyState={emptyState}
      selectedPin={selectedPin}
      insets={{
        top: isTwoPane ? insets.top : headerHeight,
        bottom: selectedPin ? sheetHeight : insets.bottom,
      }}
      onSelect={selectPin}
    />
  );
  const sheet = selectedPin && (
    <DealerSheet
      pin={selectedPin}
      dealers={dealers}
      userLocation={area.userLocation}
      // With another brand selected, the dealer may not sell the model.
      modelId={
        selection.brandId === params?.brandId ? params?.modelId : undefined
      }
      onHeightChange={setSheetHeight}
      onClose={() => selectPin(undefined)}
    />
  );

  return (
    <Screen excludedEdges={['top', 'bottom']}>
      {isTwoPane ? (
        <TwoPane
          list={
            <>
              {header}
              {list}
            </>
          }
          detail={
            <>
              {map}
              {sheet}
            </>
          }
        />
      ) : (
        <>
          {/* The map stays mounted under the list, so it keeps its position. */}
          <View aria-hidden={isListShown} style={StyleSheet.absoluteFill}>
            {map}
          </View>
          <View style={isListShown ? styles.listPage : styles.mapOverlay}>
            {!isListShown && (
              <PhotoScrim edge="top" height="100%" color="background" />
            )}
            {header}
            {isListShown && list}
          </View>
          {sheet}
        </>
      )}
      <CityPickerSheet
        isOpen={area.cityPicker !== undefined}
        onClose={area.closeCityPicker}
        cityId={area.city?.id}
        onChange={area.selectCity}
        message={
          area.cityPicker?.locationProblem &&
          t(`dealers.locationProblem.${area.cityPicker.locationProblem}`)
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  mapOverlay: {pointerEvents: 'box-none'},
  listPage: {flex: 1, backgroundColor: colors.background},
});
