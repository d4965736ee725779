import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {createListingSnapshot} from '../../../domain/vehicleSnapshot';
import {useContainerWidth} from '../../../hooks/useContainerWidth';
import {radii, sizes, spacing} from '../../../theme/metrics';
import {ShortlistButton} from '../../shortlist/ShortlistButton';
import {ListingHeadline} from './ListingHeadline';
import {ListingInformation} from './ListingInformation';
import {ListingPhotos} from './ListingPhotos';
import type {ListingProps} from './ListingProps';
import {ShareListingButton} from './ShareListingButton';

const TWO_COLUMN_MIN_WIDTH = 720;

interface TabletListingLayoutProps extends ListingProps {
  actions: ReactNode;
}

/** The actions scroll with the content, since the tab bar's Sell button overlaps a pane. */
export function TabletListingLayout({
  listing,
  actions,
}: TabletListingLayoutProps) {
  const {width, onLayout} = useContainerWidth();
  const isTwoColumn = width >= TWO_COLUMN_MIN_WIDTH;

  return (
    <View onLayout={onLayout} style={styles.container}>
      {width > 0 && (
        <ScrollView contentContainerStyle={styles.content}>
          <View style={isTwoColumn ? styles.columns : styles.stack}>
            <View style={isTwoColumn && styles.photoColumn}>
              <ListingPhotos listing={listing} style={styles.photos} />
              <View style={styles.photoButtons}>
                {!listing.isOwner && (
                  <ShortlistButton
                    vehicle={createListingSnapshot(listing)}
                    variant="overlay"
                  />
                )}
                <ShareListingButton listing={listing} variant="overlay" />
              </View>
            </View>
            <View style={[styles.stack, isTwoColumn && styles.headlineColumn]}>
              <ListingHeadline listing={listing} />
              {actions}
            </View>
          </View>
          <ListingInformation listing={listing} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {
    alignSelf: 'center',
    gap: spacing.gutter,
    width: '100%',
    maxWidth: sizes.detailMaxWidth,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: 2 * spacing.gutter,
  },
  stack: {gap: spacing.md},
  columns: {flexDirection: 'row', gap: spacing.gutter},
  photoColumn: {flex: 1},
  headlineColumn: {width: 340, justifyContent: 'space-between'},
  photos: {borderRadius: radii.card},
  photoButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
