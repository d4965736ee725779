import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {PhotoCarousel} from '../../../components/PhotoCarousel';
import {useMediaUri} from '../../../hooks/useMediaUri';
import type {ListingProps} from './ListingProps';

interface ListingPhotosProps extends ListingProps {
  style?: StyleProp<ViewStyle>;
}

export function ListingPhotos({listing, style}: ListingPhotosProps) {
  const navigation = useNavigation();
  const getMediaUri = useMediaUri();
  const [index, setIndex] = useState(0);
  return (
    <PhotoCarousel
      style={style}
      uris={listing.photoUrls.map(url => getMediaUri(url, 'hero'))}
      // An edit can remove photos while this view is open.
      index={Math.min(index, listing.photoUrls.length - 1)}
      onIndexChange={setIndex}
      onPhotoPress={photoIndex =>
        navigation.navigate('ListingGallery', {
          listingId: listing.id,
          photoIndex,
        })
      }
    />
  );
}
