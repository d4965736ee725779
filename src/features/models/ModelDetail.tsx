import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {catalogueApi} from '../../api/catalogueApi';
import {QueryContent} from '../../components/QueryContent';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import {sizes} from '../../theme/metrics';
import {ModelContent} from './ModelContent';
import {ModelSkeleton} from './ModelSkeleton';

interface ModelDetailProps {
  modelId: string;
  /** Omit it in a detail pane. With it, this component pads for the status bar. */
  onBack?: () => void;
}

export function ModelDetail({modelId, onBack}: ModelDetailProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const query = useCachedQuery(catalogueApi.endpoints.getModel, modelId);

  return (
    <View style={styles.container}>
      {onBack && !query.data && (
        <View style={{paddingTop: insets.top}}>
          <ScreenHeader title="" onBack={onBack} />
        </View>
      )}
      <QueryContent
        query={query}
        skeleton={<ModelSkeleton />}
        errorTitle={t('model.errorTitle')}
        notFoundState={{
          icon: 'search-off',
          title: t('model.notFoundTitle'),
          message: t('model.notFoundMessage'),
          action: {
            label: t('model.browseModels'),
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Research'}, {pop: true}),
          },
        }}>
        {model => <ModelContent model={model} query={query} onBack={onBack} />}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.detailMaxWidth,
  },
});
