import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi, type ModelFilters} from '../../api/catalogueApi';
import {MessageState} from '../../components/MessageState';
import {QueryContent} from '../../components/QueryContent';
import {Sheet} from '../../components/Sheet';
import {SheetSearchField} from '../../components/SheetSearchField';
import {SkeletonRows} from '../../components/SkeletonRows';
import {useCachedList} from '../../hooks/useCachedList';
import {useSearchResults} from '../../hooks/useSearchResults';
import {spacing} from '../../theme/metrics';
import {ModelCard} from './ModelCard';

interface ModelPickerSheetProps {
  title: string;
  searchPlaceholder: string;
  emptyMessage: string;
  errorTitle: string;
  /** Selects the models that are listed until the user searches. */
  filters: ModelFilters;
  /** Shown above those models. */
  listHeader?: ReactNode;
  /** Filters the results of a search. */
  isSelectable: (model: Schemas['ModelSummary']) => boolean;
  onSelect: (model: Schemas['ModelSummary']) => void;
  onClose: () => void;
}

/** Popular models with a search field. Open while mounted. */
export function ModelPickerSheet({
  title,
  searchPlaceholder,
  emptyMessage,
  errorTitle,
  filters,
  listHeader,
  isSelectable,
  onSelect,
  onClose,
}: ModelPickerSheetProps) {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const popularModels = useCachedList(
    catalogueApi.endpoints.listModels,
    filters,
  );
  const search = useSearchResults(typedText);
  const foundModels = search.data?.models.filter(isSelectable);

  return (
    <Sheet
      isOpen
      isFullHeight
      title={title}
      onClose={onClose}
      header={
        <SheetSearchField
          placeholder={searchPlaceholder}
          onChangeText={setTypedText}
        />
      }>
      {!search.searchText && listHeader}
      <QueryContent
        query={
          search.searchText ? {...search, data: foundModels} : popularModels
        }
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonRows />
          </View>
        }
        errorTitle={errorTitle}>
        {models => (
          <View style={styles.list}>
            {models.length === 0 && (
              <MessageState
                icon="search-off"
                title={t('search.noResults.title')}
                message={emptyMessage}
              />
            )}
            {models.map(model => (
              <ModelCard
                key={model.id}
                isCompact
                model={model}
                onPress={() => onSelect(model)}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  // SkeletonRows and the sheet both supply a gutter.
  skeleton: {marginHorizontal: -spacing.gutter},
});
