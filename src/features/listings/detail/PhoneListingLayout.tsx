import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomActionBar} from '../../../components/BottomActionBar';
import {DetailHeader} from '../../../components/DetailHeader';
import {QueryOfflineBanner} from '../../../components/QueryOfflineBanner';
import {formatListingTitle} from '../../../domain/formatListingTitle';
import {createListingSnapshot} from '../../../domain/vehicleSnapshot';
import type {QueryState} from '../../../hooks/QueryState';
import {useRefreshControl} from '../../../hooks/useRefreshControl';
import {spacing} from '../../../theme/metrics';
import {ShortlistButton} from '../../shortlist/ShortlistButton';
import {ListingActions} from './ListingActions';
import {ListingHeadline} from './ListingHeadline';
import {ListingInformation} from './ListingInformation';
import {ListingPhotos} from './ListingPhotos';
import type {ListingProps} from './ListingProps';
import {ShareListingButton} from './ShareListingButton';

const SOLID_HEADER_MIN_OFFSET = 120;

interface PhoneListingLayoutProps extends ListingProps {
  query: QueryState<unknown>;
  onBack: () => void;
}

export function PhoneListingLayout({
  listing,
  query,
  onBack,
}: PhoneListingLayoutProps) {
  const {top: topInset} = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  const buttonVariant = isHeaderSolid ? 'plain' : 'overlay';

  return (
    <>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={50}
        onScroll={({nativeEvent: {contentOffset}}) =>
          setIsHeaderSolid(contentOffset.y >= SOLID_HEADER_MIN_OFFSET)
        }>
        <View style={{paddingTop: topInset}}>
          <ListingPhotos listing={listing} />
        </View>
        <QueryOfflineBanner query={query} />
        <View style={styles.content}>
          <ListingHeadline listing={listing} />
          <ListingInformation listing={listing} />
        </View>
      </ScrollView>
      <DetailHeader
        title={formatListingTitle(listing)}
        onBack={onBack}
        topInset={topInset}
        isSolid={isHeaderSolid}
        actions={
          <>
            {!listing.isOwner && (
              <ShortlistButton
                vehicle={createListingSnapshot(listing)}
                variant={buttonVariant}
              />
            )}
            <ShareListingButton listing={listing} variant={buttonVariant} />
          </>
        }
      />
      <BottomActionBar>
        <ListingActions listing={listing} />
      </BottomActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.md},
});
