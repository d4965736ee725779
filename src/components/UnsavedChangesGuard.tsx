import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  title: string;
  message: string;
}

/** Asks before its screen closes, whether by a button, a gesture or the back key. */
export function UnsavedChangesGuard({
  hasChanges,
  title,
  message,
}: UnsavedChangesGuardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        isOpen
        isDestructive
        title={title}
        message={message}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => {
          setBlockedAction(undefined);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(undefined)}
      />
    )
  );
}
