import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FormField} from '../../../components/FormField';
import {Skeleton} from '../../../components/Skeleton';
import type {ListingPhoto} from '../../../domain/listingForm/ListingFormValues';
import {LISTING_LIMITS} from '../../../domain/listingForm/parseListingForm';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useIsTwoPane} from '../../../hooks/useIsTwoPane';
import {spacing} from '../../../theme/metrics';
import {useListingField} from '../form/useListingField';
import {AddPhotoTile} from './AddPhotoTile';
import {PhotoSheet} from './PhotoSheet';
import {PhotoTile} from './PhotoTile';
import {TILE_ASPECT_RATIO} from './tileAspectRatio';
import type {PhotoSelection} from './usePhotoSelection';
import type {PhotoUploads} from './usePhotoUploads';

interface PhotosFieldProps {
  selection: PhotoSelection;
  uploads: PhotoUploads;
}

export function PhotosField({selection, uploads}: PhotosFieldProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {label, value: photos, error} = useListingField('photos');
  const [openIndex, setOpenIndex] = useState<number>();
  const openPhoto = openIndex === undefined ? undefined : photos[openIndex];
  const failedUpload = photos
    .map(photo => uploads.states[photo.id])
    .find(state => state?.status === 'failed');
  const uploadError =
    failedUpload &&
    t('sell.photos.uploadFailed', {
      reason: getErrorMessage(failedUpload.failure),
    });
  const canAdd =
    selection.pendingCount === 0 &&
    photos.length < LISTING_LIMITS.photoUrls.maxItems;

  const cellStyle = useIsTwoPane() ? styles.tabletCell : styles.phoneCell;

  function removePhoto(photo: ListingPhoto): void {
    uploads.cancelUpload(photo.id);
    selection.removePhoto(photo);
  }

  return (
    <FormField
      label={label}
      error={uploadError ?? error}
      hint={t(
        photos.length > 1 ? 'sell.photos.coverHint' : 'sell.photos.hint',
      )}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={cellStyle}>
            <PhotoTile
              photo={photo}
              index={index}
              uploadState={uploads.states[photo.id]}
              onOpen={() => setOpenIndex(index)}
              onRetry={() => uploads.startUpload(photo)}
              onRemove={() => removePhoto(photo)}
            />
          </View>
        ))}
        {Array.from({length: selection.pendingCount}, (_, index) => (
          <View key={index} style={cellStyle}>
            <Skeleton aspectRatio={TILE_ASPECT_RATIO} />
          </View>
        ))}
        {canAdd && (
          <View style={photos.length > 0 ? cellStyle : styles.fullWidthCell}>
            <AddPhotoTile
              photoCount={photos.length}
              onSelectSource={selection.addPhotos}
            />
          </View>
        )}
      </View>
      {openPhoto && (
        <PhotoSheet
          photo={openPhoto}
          index={photos.indexOf(openPhoto)}
          onMakeCover={() => selection.makeCover(openPhoto)}
          onRemove={() => removePhoto(openPhoto)}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs},
  phoneCell: {width: '33.33%', padding: spacing.xs},
  tabletCell: {width: '25%', padding: spacing.xs},
  fullWidthCell: {width: '100%', padding: spacing.xs},
});
