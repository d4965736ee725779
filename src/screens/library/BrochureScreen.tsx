import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routeTypes';
import {BrochureDetail} from './BrochureDetail';

export function BrochureScreen({route, navigation}: ScreenProps<'Brochure'>) {
  const {modelId} = route.params;
  return (
    <Screen>
      <BrochureDetail
        key={modelId}
        modelId={modelId}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
