import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';

export function NewsScreen() {
  const {t} = useTranslation();
  return (
    <Screen excludedEdges={['bottom']}>
      <TabHeader title={t('navigation.tabs.News')} />
    </Screen>
  );
}
