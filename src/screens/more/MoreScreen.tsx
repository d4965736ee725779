import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';

export function MoreScreen() {
  const {t} = useTranslation();
  return (
    <Screen excludedEdges={['bottom']}>
      <TabHeader title={t('navigation.tabs.More')} />
    </Screen>
  );
}
