import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SheetModal} from './SheetModal';

interface SheetProps {
  isOpen: boolean;
  /** Called by the close button, the backdrop, the back button, a swipe and a deep link. */
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Pinned below the title, for example a search field. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as in a search. */
  isFullHeight?: boolean;
  /** Pass false when `onClose` may leave the sheet open, for example to confirm. */
  isSwipeToCloseEnabled?: boolean;
}

/**
 * The content renders in a portal at BottomSheetModalProvider and sees only the
 * contexts above that provider. Props reach the portal one render late, so keep
 * a text field's state inside the content (a form `Controller` does).
 * The portal is above the navigator: close the sheet before navigating.
 */
export function Sheet({
  isOpen,
  isFullHeight = false,
  isSwipeToCloseEnabled = true,
  ...contentProps
}: SheetProps) {
  return isOpen ? (
    <SheetModal
      onClose={contentProps.onClose}
      isFullHeight={isFullHeight}
      isSwipeToCloseEnabled={isSwipeToCloseEnabled}>
      <SheetContent {...contentProps} />
    </SheetModal>
  ) : null;
}

function SheetContent({
  title,
  onClose,
  header,
  footer,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.md;

  // A sheet is not a native window, so nothing else tells a screen reader of it.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // The sheet takes its height from the scroll content, so the header sticks
  // inside it and the footer overlays a padding of its own height.
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.container}>
      <BottomSheetScrollView
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled">
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.close')}
              color="textSecondary"
              onPress={onClose}
            />
          </View>
          {header ? <View style={styles.headerContent}>{header}</View> : null}
        </View>
        <View
          style={[
            styles.content,
            {paddingBottom: footer ? footerHeight + spacing.xs : bottomPadding},
          ]}>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, {paddingBottom: bottomPadding}]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  // The margin keeps this opaque view inside the sheet's rounded corners.
  header: {marginHorizontal: spacing.sm, backgroundColor: colors.surfaceSheet},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
  },
  title: {flex: 1},
  headerContent: {paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.surfaceSheet,
  },
});
