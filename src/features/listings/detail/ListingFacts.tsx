import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FactTile} from '../../../components/FactTile';
import {formatIndianNumber} from '../../../domain/formatIndianNumber';
import {useContainerWidth} from '../../../hooks/useContainerWidth';
import {useListingLabels} from '../useListingLabels';
import type {ListingProps} from './ListingProps';

/** At normal text size, one row fits a 360 dp phone but not a 7-inch tablet's pane. */
const SINGLE_ROW_MIN_WIDTH = 316;

/** Four tiles in one row, or in two columns where a row would cut their text. */
export function ListingFacts({listing}: ListingProps) {
  const {t} = useTranslation();
  const labels = useListingLabels(listing);
  const {fontScale} = useWindowDimensions();
  const {width, onLayout} = useContainerWidth();
  const isGrid = width > 0 && width < SINGLE_ROW_MIN_WIDTH * fontScale;
  const facts = [
    {name: 'km', icon: 'speed', value: formatIndianNumber(listing.kmDriven)},
    {
      name: 'fuel',
      icon: listing.fuel === 'electric' ? 'bolt' : 'local-gas-station',
      value: labels.fuel,
    },
    {name: 'gearbox', icon: 'settings', value: labels.transmission},
    {name: 'owner', icon: 'person', value: labels.ownerOrdinal},
  ] as const;

  return (
    <View onLayout={onLayout} style={[styles.facts, isGrid && styles.grid]}>
      {facts.map(({name, icon, value}) => (
        <View key={name} style={[styles.cell, isGrid && styles.gridCell]}>
          <FactTile
            icon={icon}
            value={value}
            label={t(`listings.detail.${name}`)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {flexDirection: 'row', gap: 6},
  grid: {flexWrap: 'wrap'},
  cell: {flexGrow: 1, flexShrink: 1},
  gridCell: {flexBasis: '40%'},
});
