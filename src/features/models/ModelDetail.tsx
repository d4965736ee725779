import {useTranslation} from 'react-i18next';
import {catalogueApi} from '../../api/catalogueApi';
import {AppText} from '../../components/AppText';
import {QueryContent} from '../../components/QueryContent';
import {SkeletonRows} from '../../components/SkeletonRows';
import {useCachedQuery} from '../../hooks/useCachedQuery';

interface ModelDetailProps {
  modelId: string;
  /** Omit it in a detail pane. */
  onBack?: () => void;
}

export function ModelDetail({modelId}: ModelDetailProps) {
  const {t} = useTranslation();
  const query = useCachedQuery(catalogueApi.endpoints.getModel, modelId);
  return (
    <QueryContent
      query={query}
      skeleton={<SkeletonRows />}
      errorTitle={t('model.errorTitle')}>
      {model => <AppText>{model.name}</AppText>}
    </QueryContent>
  );
}
