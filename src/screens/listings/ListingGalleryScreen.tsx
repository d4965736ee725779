import {listingsApi} from '../../api/listingsApi';
import {formatListingTitle} from '../../domain/formatListingTitle';
import {GalleryScreenContent} from '../../features/gallery/GalleryScreenContent';
import {useCachedQuery} from '../../hooks/useCachedQuery';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ListingGalleryScreen({route}: ScreenProps<'ListingGallery'>) {
  const {listingId, photoIndex} = route.params;
  const query = useCachedQuery(listingsApi.endpoints.getListing, listingId);
  return (
    <GalleryScreenContent
      query={query}
      initialIndex={photoIndex}
      toAlbum={listing => ({
        title: formatListingTitle(listing),
        photos: listing.photoUrls.map(url => ({url})),
      })}
    />
  );
}
