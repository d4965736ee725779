import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../api/apiTypes';
import {AppText} from '../../components/AppText';
import {MediaPhoto} from '../../components/MediaPhoto';
import {formatListingTitle} from '../../domain/formatListingTitle';
import {radii, spacing} from '../../theme/metrics';

const THUMBNAIL_ASPECT_RATIO = 4 / 3;

interface ListingRowLayoutProps {
  listing: Schemas['ListingSummary'];
  /** Moves the title above the thumbnail, where it has the row's full width. */
  isNarrow: boolean;
  /** Rendered beside the thumbnail. */
  children: ReactNode;
}

/** A listing's thumbnail and title. */
export function ListingRowLayout({
  listing,
  isNarrow,
  children,
}: ListingRowLayoutProps) {
  const title = (
    <AppText weight="semiBold" numberOfLines={2}>
      {formatListingTitle(listing)}
    </AppText>
  );
  return (
    <View style={styles.container}>
      {isNarrow && title}
      <View style={styles.row}>
        <MediaPhoto
          path={listing.coverUrl}
          aspectRatio={THUMBNAIL_ASPECT_RATIO}
          borderRadius={radii.thumbnail}
          style={styles.photo}
        />
        <View style={styles.text}>
          {!isNarrow && title}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  photo: {width: '38%', maxWidth: 150},
  text: {flex: 1},
});
