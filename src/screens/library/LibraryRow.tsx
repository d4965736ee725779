import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Photo} from '../../components/Photo';
import {getEntryFilePath} from '../../features/library/libraryPaths';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {useServices} from '../../hooks/useServices';
import type {LibraryEntry} from '../../store/librarySlice';
import {radii, spacing} from '../../theme/metrics';

interface LibraryRowProps {
  entry: LibraryEntry;
  isSelected: boolean;
  onPress: () => void;
  onDelete: () => void;
}

export function LibraryRow({
  entry,
  isSelected,
  onPress,
  onDelete,
}: LibraryRowProps) {
  const {t} = useTranslation();
  const {formatFileSize} = useFormat();
  const {fileSystem} = useServices().device;
  const isCompact = useIsCompactList();

  return (
    <View style={styles.row}>
      <Card
        onPress={onPress}
        isSelected={isSelected}
        padding={spacing.sm}
        style={styles.card}>
        {!isCompact && (
          <Photo
            uri={fileSystem.getFileUri(
              getEntryFilePath(fileSystem, entry, 'thumbnail'),
            )}
            aspectRatio={4 / 3}
            borderRadius={radii.thumbnail}
            style={styles.photo}
          />
        )}
        <View style={styles.text}>
          <AppText weight="semiBold" numberOfLines={2}>
            {entry.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`library.types.${entry.type}`)} ·{' '}
            {formatFileSize(entry.sizeBytes)}
          </AppText>
        </View>
      </Card>
      <IconButton
        icon="delete-outline"
        label={t('library.deleteItem', {title: entry.title})}
        color="textSecondary"
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center', marginTop: spacing.sm},
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: '30%'},
  text: {flex: 1, gap: spacing.xs, marginRight: spacing.lg},
  deleteButton: {position: 'absolute', right: 0},
});
