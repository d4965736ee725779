import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useDeepLinkListener} from '../hooks/useDeepLinkListener';
import {usePendingAction} from '../hooks/usePendingAction';
import {colors} from '../theme/colors';
import {spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Button} from './Button';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the dialog. It cannot be cancelled while a returned promise is pending. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const {isPending, runAction} = usePendingAction(onConfirm);

  function handleRequestClose(): void {
    if (isOpen && !isPending) {
      onCancel();
    }
  }

  useDeepLinkListener(handleRequestClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={handleRequestClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.backdrop}
        contentContainerStyle={styles.content}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={handleRequestClose}
          style={styles.dialog}>
          <AppText role="heading" variant="section" color="textOnLight">
            {title}
          </AppText>
          <AppText color="textSecondaryOnLight">{message}</AppText>
          <View style={styles.actions}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondaryOnLight"
              size="small"
              isDisabled={isPending}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'dangerOnLight' : 'primary'}
              size="small"
              isLoading={isPending}
              onPress={runAction}
              style={styles.action}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.backdrop},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.gutter,
    borderRadius: 20,
    backgroundColor: colors.surfaceLight,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: {flexGrow: 1, minWidth: 120},
});
