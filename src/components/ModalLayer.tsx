import {useContext, type ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {TopSheetIdContext} from './SheetStackProvider';

interface ModalLayerProps {
  /** Omit it for the screens, which lie under every sheet. */
  sheetId?: string;
  children: ReactNode;
}

/**
 * Hides `children` from TalkBack while a sheet covers them, because Android has
 * no equivalent of `accessibilityViewIsModal`.
 */
export function ModalLayer({sheetId, children}: ModalLayerProps) {
  const topSheetId = useContext(TopSheetIdContext);
  const isCovered = topSheetId !== undefined && topSheetId !== sheetId;

  return (
    <View
      collapsable={false}
      aria-hidden={Platform.OS === 'android' && isCovered}
      style={styles.layer}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({layer: {flex: 1}});
