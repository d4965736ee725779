import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {dealersApi} from '../../api/dealersApi';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {QueryContent} from '../../components/QueryContent';
import {SheetBackground} from '../../components/SheetBackground';
import {SheetHandle} from '../../components/SheetHandle';
import {Skeleton} from '../../components/Skeleton';
import type {Coordinates} from '../../device/LocationProvider';
import type {MapPin} from '../../domain/map/clusterPins';
import {useAndroidBackButton} from '../../hooks/useAndroidBackButton';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {useContainerWidth} from '../../hooks/useContainerWidth';
import {useIsTwoPane} from '../../hooks/useIsTwoPane';
import {sizes, spacing} from '../../theme/metrics';
import {DealerActions} from './DealerActions';
import {DealerFacts} from './DealerFacts';
import type {DealerList} from './useDealerList';

interface DealerSheetProps {
  pin: MapPin;
  dealers: DealerList;
  userLocation?: Coordinates;
  modelId?: string;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

const HANDLE_HEIGHT = 19;

/** Not modal: the map and the list stay usable, so another dealer is one tap away. */
export function DealerSheet({
  pin,
  dealers,
  userLocation,
  modelId,
  onHeightChange,
  onClose,
}: DealerSheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const isTwoPane = useIsTwoPane();
  const {width, onLayout} = useContainerWidth();
  const listedDealer = dealers.data?.find(dealer => dealer.id === pin.id);
  const query = useCachedQuery(dealersApi.endpoints.getDealer, pin.id, {
    skip: listedDealer !== undefined,
  });

  return (
    <View onLayout={onLayout} style={styles.container}>
      {/* On a tablet the sheet is the detail pane, so Back leaves the screen. */}
      {isScreenFocused && !isTwoPane && (
        <BackButtonListener onPress={onClose} />
      )}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + sizes.header}
        onClose={onClose}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{
          marginHorizontal: Math.max(0, (width - sizes.formMaxWidth) / 2),
        }}>
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={pin.name}
            onAccessibilityEscape={onClose}
            onLayout={event =>
              onHeightChange(event.nativeEvent.layout.height + HANDLE_HEIGHT)
            }
            style={[
              styles.content,
              {paddingBottom: insets.bottom + spacing.md},
            ]}>
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                aria-live="polite"
                variant="section"
                style={styles.title}>
                {pin.name}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
            <QueryContent
              query={{...query, data: listedDealer ?? query.data}}
              skeleton={<Skeleton height={210} />}
              errorTitle={t('dealers.dealerErrorTitle')}
              notFoundState={{
                icon: 'storefront',
                title: t('dealers.notFoundTitle'),
                message: t('dealers.notFoundMessage'),
              }}>
              {dealer => (
                <>
                  <DealerFacts dealer={dealer} userLocation={userLocation} />
                  <DealerActions dealer={dealer} modelId={modelId} />
                </>
              )}
            </QueryContent>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

/** A component, so that a screen opened on top of the sheet gets the button back. */
function BackButtonListener({onPress}: {onPress: () => void}) {
  useAndroidBackButton(onPress);
  return null;
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  content: {paddingHorizontal: spacing.gutter},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  title: {flex: 1},
});
