import {Screen} from '../../components/Screen';
import {ModelDetail} from '../../features/models/ModelDetail';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ModelDetailScreen({
  route,
  navigation,
}: ScreenProps<'ModelDetail'>) {
  const {modelId} = route.params;
  return (
    <Screen excludedEdges={['top']}>
      <ModelDetail key={modelId} modelId={modelId} onBack={navigation.goBack} />
    </Screen>
  );
}
