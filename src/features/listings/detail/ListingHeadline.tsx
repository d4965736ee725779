import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FactTile} from '../../../components/FactTile';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {formatRupees} from '../../../domain/formatRupees';
import {spacing} from '../../../theme/metrics';
import {useListingLabels} from '../useListingLabels';
import type {ListingProps} from './ListingProps';
import {ListingStatusNotice} from './ListingStatusNotice';

/** A longer title is set smaller, so that the price stays in view. */
const LARGE_TITLE_MAX_LENGTH = 50;
const FACT_GAP = 6;
/** At normal text size, both pairs fit on one row of a 360 dp phone. */
const FIRST_PAIR_MIN_WIDTH = 148;
const SECOND_PAIR_MIN_WIDTH = 162;

/** The status, title, price and key facts. */
export function ListingHeadline({listing}: ListingProps) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const labels = useListingLabels(listing);
  const isForSale = listing.status !== 'sold' && listing.status !== 'expired';

  return (
    <View style={styles.container}>
      <ListingStatusNotice listing={listing} />
      <View>
        <AppText
          role="heading"
          variant={
            labels.title.length > LARGE_TITLE_MAX_LENGTH ? 'section' : 'title'
          }>
          {labels.title}
        </AppText>
        <View style={styles.priceRow}>
          <AppText
            variant="title"
            color={isForSale ? 'accent' : 'textSecondary'}>
            {formatRupees(listing.price)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {[labels.cityName, labels.postedDay].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        <View
          style={[
            styles.factPair,
            {flexBasis: FIRST_PAIR_MIN_WIDTH * fontScale},
          ]}>
          <FactTile
            icon="speed"
            value={formatIndianNumber(listing.kmDriven)}
            label={t('listings.detail.km')}
          />
          <FactTile
            icon={listing.fuel === 'electric' ? 'bolt' : 'local-gas-station'}
            value={labels.fuel}
            label={t('listings.detail.fuel')}
          />
        </View>
        <View
          style={[
            styles.factPair,
            {flexBasis: SECOND_PAIR_MIN_WIDTH * fontScale},
          ]}>
          {' '}
          <FactTile
            icon="settings"
            value={labels.transmission}
            label={t('listings.detail.gearbox')}
          />
          <FactTile
            icon="person"
            value={labels.ownerOrdinal}
            label={t('listings.detail.owner')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 12},
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The tiles wrap in pairs, so that none is left alone on a row.
  facts: {flexDirection: 'row', flexWrap: 'wrap', gap: FACT_GAP},
  factPair: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: FACT_GAP},
});
