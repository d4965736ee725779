import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {settingsApi} from '../../api/settingsApi';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {ReadingColumn} from '../../components/ReadingColumn';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {TopTabs} from '../../components/TopTabs';
import {LegalDocument} from '../../features/legal/LegalDocument';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import type {ScreenProps} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';

const TAB_DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalScreen({navigation, route}: ScreenProps<'Legal'>) {
  const {t} = useTranslation();
  const query = useCachedQuery(settingsApi.endpoints.getSettings, undefined);
  // A deep link can name anything, so every other value opens the disclaimer.
  const tabName = TAB_DOCUMENT_NAMES.find(
    name => name === route.params.document,
  );
  const documentName = tabName ?? 'disclaimer';

  return (
    <Screen>
      <ScreenHeader
        title={t(`account.legal.${tabName ? 'termsAndPrivacy' : 'disclaimer'}`)}
        onBack={navigation.goBack}
      />
      <QueryOfflineBanner query={query} />
      <ReadingColumn>
        {tabName && (
          <TopTabs
            options={TAB_DOCUMENT_NAMES.map(value => ({
              value,
              label: t(`account.legal.${value}`),
            }))}
            value={tabName}
            onChange={name => navigation.setParams({document: name})}
          />
        )}
        <ScrollView key={documentName} contentContainerStyle={styles.content}>
          <LegalDocument documentName={documentName} query={query} />
        </ScrollView>
      </ReadingColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.gutter,
  },
});
