import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {SectionHeader} from '../../components/SectionHeader';
import {ArticleCard} from '../../features/articles/ArticleCard';
import {ListingCard} from '../../features/listings/ListingCard';
import {ModelCard} from '../../features/models/ModelCard';
import {useIsCompactList} from '../../hooks/useIsCompactList';
import {spacing} from '../../theme/metrics';

interface ResultGroupsProps {
  results: Schemas['SearchResults'];
  modelsTitle: string;
  selectedId: string | undefined;
  onOpen: (id: string) => void;
  header?: ReactNode;
}

export function ResultGroups({
  results: {models, listings, articles},
  modelsTitle,
  selectedId,
  onOpen,
  header,
}: ResultGroupsProps) {
  const {t} = useTranslation();
  const isCompact = useIsCompactList();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      {header}
      <ResultGroup title={modelsTitle}>
        {models.map(model => (
          <ModelCard
            key={model.id}
            model={model}
            onPress={onOpen}
            isSelected={model.id === selectedId}
            isCompact={isCompact}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.groups.listings')}>
        {listings.map(listing => (
          <ListingCard
            key={listing.id}
            listing={listing}
            onPress={onOpen}
            isSelected={listing.id === selectedId}
            isCompact
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('search.groups.articles')}>
        {articles.map(article => (
          <ArticleCard
            key={article.id}
            article={article}
            onPress={onOpen}
            isSelected={article.id === selectedId}
            isCompact={isCompact}
          />
        ))}
      </ResultGroup>
    </ScrollView>
  );
}

function ResultGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode[];
}) {
  return children.length === 0 ? null : (
    <View>
      <SectionHeader title={title} />
      <View style={styles.cards}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  cards: {gap: spacing.sm},
});
