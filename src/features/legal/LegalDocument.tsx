import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {QueryContent} from '../../components/QueryContent';
import {Skeleton} from '../../components/Skeleton';
import type {QueryState} from '../../hooks/QueryState';
import {useLanguage} from '../../hooks/useLanguage';
import type {RootParamList} from '../../navigation/routeTypes';
import {spacing} from '../../theme/metrics';

export type LegalDocumentName = RootParamList['Legal']['document'];

interface LegalDocumentProps {
  documentName: LegalDocumentName;
  query: QueryState<Schemas['AppSettings']>;
}

const HEADING_PREFIX = '# ';
const SKELETON_SECTION_COUNT = 4;

export function LegalDocument({documentName, query}: LegalDocumentProps) {
  const {t} = useTranslation();
  const fieldName =
    useLanguage() === 'hi' ? (`${documentName}Hindi` as const) : documentName;

  return (
    <QueryContent
      query={query}
      skeleton={<DocumentSkeleton />}
      errorTitle={t('account.legal.errorTitle')}>
      {settings => (
        <View style={styles.lines}>
          {settings[fieldName]
            .split('\n')
            .filter(line => line.trim() !== '')
            .map((line, lineIndex) => (
              <DocumentLine key={lineIndex} line={line} />
            ))}
          {settings.grievanceContact ? (
            <Card style={styles.contact}>
              <AppText role="heading" variant="cardTitle">
                {t('account.legal.grievanceContact')}
              </AppText>
              <AppText selectable color="textSecondary">
                {settings.grievanceContact}
              </AppText>
            </Card>
          ) : null}
        </View>
      )}
    </QueryContent>
  );
}

function DocumentLine({line}: {line: string}) {
  return line.startsWith(HEADING_PREFIX) ? (
    <AppText role="heading" variant="cardTitle" style={styles.heading}>
      {line.slice(HEADING_PREFIX.length)}
    </AppText>
  ) : (
    <AppText color="textSecondary" style={styles.paragraph}>
      {line}
    </AppText>
  );
}

function DocumentSkeleton() {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: SKELETON_SECTION_COUNT}, (_, sectionIndex) => (
        <View key={sectionIndex} style={styles.skeletonSection}>
          <Skeleton width="45%" height={18} />
          <Skeleton height={12} />
          <Skeleton height={12} />
          <Skeleton width="70%" height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {gap: 8},
  heading: {marginTop: spacing.md},
  paragraph: {lineHeight: 23},
  contact: {gap: spacing.xs, marginTop: spacing.gutter},
  skeletonSection: {gap: 12, marginBottom: spacing.lg},
});
