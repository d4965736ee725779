import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAndroidBackButton} from '../hooks/useAndroidBackButton';
import {useDeepLinkListener} from '../hooks/useDeepLinkListener';
import {sizes, spacing} from '../theme/metrics';
import {ModalLayer} from './ModalLayer';
import {SheetBackground} from './SheetBackground';
import {SheetHandle} from './SheetHandle';
import {SheetBackdrop} from './SheetBackdrop';
import {PushSheetContext} from './SheetStackProvider';

interface SheetModalProps {
  onClose: () => void;
  isSwipeToCloseEnabled: boolean;
  isFullHeight: boolean;
  children: ReactNode;
}

const ANIMATION_CONFIG = {duration: 250, easing: Easing.out(Easing.cubic)};
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** Adapts the imperative BottomSheetModal for `Sheet`: presented while mounted. */
export function SheetModal({
  onClose,
  isSwipeToCloseEnabled,
  isFullHeight,
  children,
}: SheetModalProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const {width: windowWidth} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const pushSheet = useContext(PushSheetContext);

  // The closing animation outlives this component and must not call onClose.
  useEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  useEffect(() => pushSheet?.(sheetId), [pushSheet, sheetId]);

  useAndroidBackButton(onClose);
  useDeepLinkListener(onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop
        animatedIndex={props.animatedIndex}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={isSwipeToCloseEnabled}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.gutter}
      onDismiss={requestClose}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{
        marginHorizontal: Math.max(0, (windowWidth - sizes.formMaxWidth) / 2),
      }}>
      <ModalLayer sheetId={sheetId}>{children}</ModalLayer>
    </BottomSheetModal>
  );
}

// The prop hides only siblings from VoiceOver, so it goes on the outermost view.
// A View ignores its alias, `aria-modal`.
function SheetContainer({children}: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
});
