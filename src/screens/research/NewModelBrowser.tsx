import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/apiTypes';
import {catalogueApi} from '../../api/catalogueApi';
import type {MessageStateProps} from '../../components/MessageState';
import {PagedList} from '../../components/PagedList';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {TwoPane} from '../../components/TwoPane';
import {ModelCard} from '../../features/models/ModelCard';
import {ModelDetail} from '../../features/models/ModelDetail';
import {ModelSkeleton} from '../../features/models/ModelSkeleton';
import {useCachedList} from '../../hooks/useCachedList';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {usePaneSelection} from '../../hooks/usePaneSelection';
import type {TabParamList} from '../../navigation/routeTypes';
import {ModelFilterChips} from './ModelFilterChips';
import {createSelection, hasFilters, toModelFilters} from './modelSelection';

interface NewModelBrowserProps {
  /** Rendered at the top of the list pane. */
  header: ReactNode;
  vehicleType: Schemas['VehicleType'];
  /** Each new value replaces the user's filters. */
  preset: TabParamList['Research'];
}

export function NewModelBrowser({
  header,
  vehicleType,
  preset,
}: NewModelBrowserProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactList();
  const [selection, setSelection] = useState(() =>
    createSelection(vehicleType, preset),
  );
  const [appliedPreset, setAppliedPreset] = useState(preset);
  if (preset !== appliedPreset) {
    setAppliedPreset(preset);
    setSelection(createSelection(vehicleType, preset));
  }

  const filters = toModelFilters(vehicleType, selection);
  const models = useCachedList(catalogueApi.endpoints.listModels, filters);
  const openModelRoute = useCallback(
    (modelId: string) => navigation.navigate('ModelDetail', {modelId}),
    [navigation],
  );
  const {selectedId, openItem} = usePaneSelection(models.data, openModelRoute);
  const isLoading = !models.data && !models.error;
  const emptyState: MessageStateProps = hasFilters(selection)
    ? {
        icon: 'filter-alt-off',
        title: t(`research.emptyTitle.${vehicleType}`),
        message: t('research.emptyMessage'),
        action: {
          label: t('research.clearFilters'),
          onPress: () => setSelection(createSelection(vehicleType)),
        },
      }
    : {
        icon: vehicleType === 'car' ? 'directions-car' : 'two-wheeler',
        title: t(`research.noModels.title.${vehicleType}`),
        message: t('research.noModels.message'),
        action: {label: t('research.noModels.action'), onPress: models.refetch},
      };

  return (
    <TwoPane
      list={
        <>
          {header}
          <ModelFilterChips
            vehicleType={vehicleType}
            selection={selection}
            onChange={change => setSelection({...selection, ...change})}
          />
          <QueryOfflineBanner query={models} />
          <PagedList
            // New filters start at the top of the list.
            key={JSON.stringify(filters)}
            list={models}
            renderItem={({item}) => (
              <ModelCard
                model={item}
                onPress={openItem}
                isSelected={item.id === selectedId}
                isCompact={isCompact}
              />
            )}
            errorTitle={t(`research.errorTitle.${vehicleType}`)}
            emptyState={emptyState}
          />
        </>
      }
      detail={
        selectedId ? (
          <ModelDetail key={selectedId} modelId={selectedId} />
        ) : (
          isLoading && <ModelSkeleton />
        )
      }
    />
  );
}
