import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FactTile} from '../../../components/FactTile';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {formatRupees} from '../../../domain/formatRupees';
import {spacing} from '../../../theme/metrics';
import {useListingLabels} from '../useListingLabels';
import type {ListingProps} from './ListingProps';
import {ListingStatusNotice} from './ListingStatusNotice';

/** The status, title, price and key facts. */
export function ListingHeadline({listing}: ListingProps) {
  const {t} = useTranslation();
  const labels = useListingLabels(listing);
  const isForSale = listing.status !== 'sold' && listing.status !== 'expired';

  return (
    <View style={styles.container}>
      <ListingStatusNotice listing={listing} />
      <View>
        <AppText role="heading" variant="title">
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
  facts: {flexDirection: 'row', gap: 8},
});
