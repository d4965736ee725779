import {useNavigation} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useFormat} from '../../hooks/useFormat';
import {useIsRestored} from '../../hooks/useIsRestored';
import {MAX_LIBRARY_BYTES} from '../../store/librarySlice';
import {useAppDispatch} from '../../store/storeHooks';
import {reconcileLibrary} from './reconcileLibrary';
import {LibraryFullError, saveLibraryItem} from './saveLibraryItem';
import {LibrarySaverContext, type LibrarySaver} from './useLibrarySaver';

/** Runs saves above the screens, so that one continues after its row has scrolled away. */
export function LibraryProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRestored = useIsRestored('library');
  const reconciliation = useRef<Promise<unknown>>(undefined);
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const [isFullDialogOpen, setIsFullDialogOpen] = useState(false);

  useEffect(() => {
    if (isRestored) {
      // A failure is harmless: the next start tries again.
      reconciliation.current = dispatch(reconcileLibrary()).catch(() => {});
    }
  }, [dispatch, isRestored]);

  const saveItem = useCallback<LibrarySaver['saveItem']>(
    async (id, loadContent) => {
      setPendingIds(ids => [...ids, id]);
      try {
        const content = await loadContent();
        await reconciliation.current;
        await dispatch(saveLibraryItem(content));
        return 'saved';
      } catch (error) {
        if (error instanceof LibraryFullError) {
          setIsFullDialogOpen(true);
          return 'libraryFull';
        }
        return 'failed';
      } finally {
        setPendingIds(ids => ids.filter(pendingId => pendingId !== id));
      }
    },
    [dispatch],
  );
  const saver = useMemo(() => ({pendingIds, saveItem}), [pendingIds, saveItem]);

  function openLibrary(): void {
    setIsFullDialogOpen(false);
    navigation.navigate('OfflineLibrary', undefined, {pop: true});
  }

  return (
    <LibrarySaverContext value={saver}>
      {children}
      <ConfirmDialog
        isOpen={isFullDialogOpen}
        title={t('library.full.title')}
        message={t('library.full.message', {
          limit: formatFileSize(MAX_LIBRARY_BYTES),
        })}
        confirmLabel={t('library.full.action')}
        onConfirm={openLibrary}
        onCancel={() => setIsFullDialogOpen(false)}
      />
    </LibrarySaverContext>
  );
}
