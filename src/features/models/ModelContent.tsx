import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Schemas} from '../../api/apiTypes';
import {BottomActionBar} from '../../components/BottomActionBar';
import {Disclaimer} from '../../components/Disclaimer';
import {QueryOfflineBanner} from '../../components/QueryOfflineBanner';
import {TopTabs} from '../../components/TopTabs';
import {createModelSnapshot} from '../../domain/vehicleSnapshot';
import type {QueryState} from '../../hooks/QueryState';
import {useContainerWidth} from '../../hooks/useContainerWidth';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {PHOTO_ASPECT_RATIO, sizes, spacing} from '../../theme/metrics';
import {QuoteSheet} from '../quote/QuoteSheet';
import {ModelReviewsSection} from '../reviews/ModelReviewsSection';
import {useRecordView} from '../shortlist/useRecordView';
import {ModelHeader} from './ModelHeader';
import {ModelHero} from './ModelHero';
import {ModelOverview} from './ModelOverview';
import {ModelPrimaryActions} from './ModelPrimaryActions';
import {ModelSpecs} from './ModelSpecs';
import {RelatedVehicles} from './RelatedVehicles';
import {useSectionScroll} from './useSectionScroll';
import {VariantList} from './VariantList';

/** From this width the photos and the summary sit side by side. */
const WIDE_LAYOUT_MIN_WIDTH = 720;

type Section = 'overview' | 'variants' | 'specs' | 'reviews';

interface ModelContentProps {
  model: Schemas['ModelDetail'];
  query: QueryState<unknown>;
  onBack?: () => void;
}

export function ModelContent({model, query, onBack}: ModelContentProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const {width, onLayout} = useContainerWidth();
  const [chosenVariantId, setChosenVariantId] = useState<string>();
  const [isQuoteOpen, setIsQuoteOpen] = useState(false);
  // A detail pane opens its first row unasked, which is no sign of interest.
  useRecordView(onBack && createModelSnapshot(model));

  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const topInset = onBack ? insets.top : 0;
  const variant =
    model.variants.find(({id}) => id === chosenVariantId) ?? model.variants[0];
  const sections = getSections(model);
  const scroll = useSectionScroll(
    sections,
    topInset + sizes.header + sizes.touchTarget,
    width / PHOTO_ASPECT_RATIO / (isWide ? 2 : 1) - sizes.header,
  );
  const tabs = sections.length > 1 && (
    <TopTabs
      options={sections.map(value => ({
        value,
        label: t(`model.sections.${value}`),
      }))}
      value={scroll.activeSection}
      onChange={scroll.scrollToSection}
    />
  );
  const primaryActions = model.status === 'launched' && variant && (
    <ModelPrimaryActions
      isStacked={isWide}
      onBookingPress={() => openBooking(variant.id)}
      onQuotePress={() => setIsQuoteOpen(true)}
    />
  );

  function openBooking(variantId: string): void {
    navigation.navigate('BookTestDrive', {modelId: model.id, variantId});
  }

  return (
    <View onLayout={onLayout} style={styles.container}>
      {width > 0 && (
        <ScrollView
          ref={scroll.scrollViewRef}
          onScroll={scroll.onScroll}
          scrollEventThrottle={50}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}>
          <ModelHero
            model={model}
            variant={variant}
            isWide={isWide}
            topInset={topInset}
            banner={onBack && <QueryOfflineBanner query={query} />}
            primaryActions={isWide && primaryActions}
            onReviewsPress={() => scroll.scrollToSection('reviews')}
          />
          {isWide && <View style={styles.section}>{tabs}</View>}
          <View
            onLayout={scroll.trackSection('overview')}
            style={styles.section}>
            <ModelOverview model={model} isWide={isWide} />
            <Disclaimer />
          </View>
          {variant && (
            <>
              <View
                onLayout={scroll.trackSection('variants')}
                style={styles.section}>
                <VariantList
                  model={model}
                  onVariantPress={variantId => {
                    setChosenVariantId(variantId);
                    scroll.scrollToSection('specs');
                  }}
                />
              </View>
              <View
                onLayout={scroll.trackSection('specs')}
                style={styles.section}>
                <ModelSpecs
                  variants={model.variants}
                  variant={variant}
                  onVariantChange={setChosenVariantId}
                />
              </View>
            </>
          )}
          {sections.includes('reviews') && (
            <View
              onLayout={scroll.trackSection('reviews')}
              style={styles.section}>
              <ModelReviewsSection
                model={model}
                isNearViewport={scroll.isHeaderVisible}
              />
            </View>
          )}
          <RelatedVehicles model={model} />
        </ScrollView>
      )}
      <ModelHeader
        model={model}
        onBack={onBack}
        topInset={topInset}
        isSolid={scroll.isHeaderVisible}
        tabs={tabs}
        floatingWidth={isWide ? '55%' : undefined}
      />
      {width > 0 && !isWide && primaryActions && (
        <View style={!onBack && styles.paneActions}>
          <BottomActionBar>{primaryActions}</BottomActionBar>
        </View>
      )}
      {isQuoteOpen && variant && (
        <QuoteSheet
          model={model}
          initialVariant={variant}
          onClose={() => setIsQuoteOpen(false)}
          onBookingPress={openBooking}
        />
      )}
    </View>
  );
}

function getSections(model: Schemas['ModelDetail']): [Section, ...Section[]] {
  const variantSections: Section[] =
    model.variants.length > 0 ? ['variants', 'specs'] : [];
  const reviewSections: Section[] =
    model.status === 'upcoming' ? [] : ['reviews'];
  return ['overview', ...variantSections, ...reviewSections];
}

const styles = StyleSheet.create({
  container: {flex: 1},
  // Clears the Sell button, which overlaps a pane's lower edge.
  paneActions: {paddingBottom: spacing.sm},
  content: {paddingBottom: 2 * spacing.gutter},
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
