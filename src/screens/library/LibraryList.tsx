import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {deleteLibraryEntries} from '../../features/library/deleteLibraryEntries';
import type {LibraryEntry} from '../../store/librarySlice';
import {useAppDispatch} from '../../store/storeHooks';
import {spacing} from '../../theme/metrics';
import {LibraryRow} from './LibraryRow';
import {LibraryUsage} from './LibraryUsage';

interface LibraryListProps {
  entries: LibraryEntry[];
  selectedId: string | undefined;
  onOpen: (id: string) => void;
}

export function LibraryList({entries, selectedId, onOpen}: LibraryListProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  // Separate from `isDialogOpen`, so that the dialog keeps its text while it fades out.
  const [entriesToDelete, setEntriesToDelete] = useState<LibraryEntry[]>([]);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function requestDeletion(chosenEntries: LibraryEntry[]): void {
    setEntriesToDelete(chosenEntries);
    setIsDialogOpen(true);
  }

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    dispatch(deleteLibraryEntries(entriesToDelete));
  }

  const count = entriesToDelete.length;
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={
          <LibraryUsage
            itemCount={entries.length}
            onDeleteAll={() => requestDeletion(entries)}
          />
        }
        renderItem={({item}) => (
          <LibraryRow
            entry={item}
            isSelected={item.id === selectedId}
            onPress={() => onOpen(item.id)}
            onDelete={() => requestDeletion([item])}
          />
        )}
        contentContainerStyle={styles.content}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t('library.deletion.title', {count})}
        message={t('library.deletion.message', {count})}
        confirmLabel={t('library.deletion.confirm')}
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.gutter, paddingTop: spacing.xs},
});
